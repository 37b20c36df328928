import { OperatorError } from '../operatorError.js';

const DEFAULT_URLS = {
  BLM_SERVICE_URL:
    'https://gis.blm.gov/natlplss/rest/services/Cadastral/BLM_Natl_PLSS_CadNSDI/MapServer',
  CENSUS_COUNTIES_URL: 'https://www2.census.gov/geo/tiger/GENZ2024/shp/cb_2024_us_county_500k.zip',
};

function urlSetting(env, name) {
  const url = env[name]?.trim() || DEFAULT_URLS[name];
  if (/^https?:\/\//i.test(url) && URL.canParse(url)) return url.replace(/\/+$/, '');
  throw new OperatorError(`${name} must be an http or https address, not "${url}".`);
}

export const downloadSettings = (env = process.env) => ({
  serviceUrl: urlSetting(env, 'BLM_SERVICE_URL'),
  countiesUrl: urlSetting(env, 'CENSUS_COUNTIES_URL'),
});
