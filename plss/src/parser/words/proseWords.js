/** Words that are read as if they were not there. */
export const SKIPPED_WORDS = `
  the, a, an, said, that, those, certain, fractional, frac, fract, frl, fr, inclusive, incl, inc, both, each,
  more or less, m or l, m o l, m l, about, approximately, approx, app, apx, being, lying, located, situated, situate,
  no, nos, number, numbers, numbered, num, aliquot, aliq, thereof, state of, of land, entire, whole`;

/** Words of deeds, records and messages that never change which land is meant. */
export const HARMLESS_WORDS = `
  according, acreage, address, also known as, a k a, america, are, area, as, at, be, bought, by, can,
  called, comprising, consisting, contain, containing, contains, cont, coordinates, county, counties,
  cnty, cty, covering, covers, deed, desc, described, description, directions, drilling, elevation,
  estate, farm, farmland, field, filed, find, following, follows, for, go, got, government, govt, gps,
  gross, has, have, hello, hi, hunt, hunting, i, id, interest, interests, is, it, its, known, land,
  lands, lease, leased, leases, legal, legals, loc, locate, location, looking, map, me, meet, mineral,
  minerals, mtrs, my, namely, need, office, official, oil and gas, on, our, own, owned, owns,
  particularly, pasture, pedon, plat, please, plss, premises, property, qq, qtr qtr, quadrangle, ranch,
  real, record, recorded, records, rights, royalty, shl, site, spacing, spot, state, surface, survey,
  take, thank, thanks, there, these, this, to wit, total, totaling, type, undivided, unit,
  united states, u s, u s a, usgs, was, we, well, wells, what, where, which, with, you, your,
  subject to, easements, restrictions, reservations, covenants, appurtenances, improvements,
  northern, southern, eastern, western, central, north central, south central, east central,
  west central, northeastern, northwestern, southeastern, southwestern`;

/** Of the harmless words, those that may name a region of a state but never a piece of a section. */
export const REGION_WORD = /(ern|central)$/;

/** Words that say the land is only some of what is named. */
export const PORTION_WORDS = `
  part, parts, pt, pts, prt, portion, portions, por, ptn, partial, piece, strip, remainder, rest,
  balance, bal, tract, tracts, tr, trct, parcel, parcels, pcl`;

export const EXCLUSION_WORDS = `
  except, excepting, excepted, exception, exc, ex, exct, excpt, excl, exclude, excludes, excluding,
  exclusive of, less, save, saving, minus, but, not, without, w o, other than, reserving, apart from,
  aside from, outside, omitting, exept, excpet, execpt, excet, expect, accept`;

/** Words that put the land somewhere other than what is named. */
export const RELATION_WORDS = `
  above, across, adjacent, adjoining, adjoins, abutting, along, around, behind, below, beside, between,
  beyond, bordering, bounded, edge, end, from, near, next, off, opposite, past, side, boundary,
  northerly, southerly, easterly, westerly, nly, sly, ely, wly, upper, lower, top, bottom, left, right,
  back, front, maybe, perhaps, possibly, probably, formerly, bhl, right of way, row, easement`;

export const SUBDIVISION_WORDS = `
  block, blocks, blk, blks, addition, addn, add, subdivision, subdiv, subd, sub, estates, filing,
  replat, townsite, original town, out lot, out lots, auditors, condominium, minor plat,
  c o s, certificate of survey`;

/** Words whose number belongs to a document or a road, not to the land. */
export const REFERENCE_WORDS = `
  book, bk, page, pages, pg, volume, vol, document, doc, instrument, reception, file, case, cause, cd,
  order, docket, permit, api, serial, patent, pin, pid, apn, parcel id, parcel number, tax id, account,
  well no, well number, unit no, lease no,
  zip, box, phone, ticket, job, exhibit, highway, hwy, route, county road, cr, interstate, dated, date,
  january, february, march, april, may, june, july, august, september, october, november, december,
  jan, feb, mar, apr, jun, jul, aug, sep, sept, oct, nov, dec`;

/** After a state's or county's name, these make it the name of something else. */
export const FEATURE_WORDS = `
  river, creek, city, street, avenue, ave, road, rd, springs, national, reservation, hills`;
