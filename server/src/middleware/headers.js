import cors from 'cors';
import helmet from 'helmet';

const ONE_YEAR_S = 365 * 24 * 3600;

/** For every reply. Lookups get only these few, since the rest concern documents. */
export function commonHeaders({ production }, origins) {
  const allowOwnOrigins = cors({
    origin: origins,
    exposedHeaders: ['Date', 'Retry-After'],
    maxAge: 3600,
  });
  return (req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    res.setHeader('X-Content-Type-Options', 'nosniff');
    if (production) res.setHeader('Strict-Transport-Security', `max-age=${ONE_YEAR_S}`);
    if (req.headers.origin) allowOwnOrigins(req, res, next);
    else next();
  };
}

export const documentHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // React Native for Web and Leaflet write their styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: null,
      },
    },
    // The web app signs in through a popup, which must keep its opener.
    crossOriginOpenerPolicy: false,
    // With no-referrer, some browsers blank the Origin that the sign-in forms are checked by.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
  });
