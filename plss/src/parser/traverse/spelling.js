// Gives a passage one spelling for each word that the course grammar needs.
import { mendDamage } from './damage.js';

const MILE_PARTS = { half: 2, quarter: 4, fourth: 4, eighth: 8 };
const COMPASS = { north: 'n', south: 's', east: 'e', west: 'w' };

const REWRITES = [
  [/([a-z])-\s*\n\s*(?=[a-z])/g, '$1'],
  [/[#@~]/g, '?'],
  [/\s+/g, ' '],
  [/%%d/g, '°'],
  [/\bth\.e(?= [a-z]{3})/g, 'the'],
  [/(?<=[:;] )(?:and )?\(?\d\d?\) /g, ' thence '],
  [/\bthence,? (?:\w+ ){0,12}?the following [^:;]*:/g, ''],
  [/(\d),(?=\d{3}(?!\d))/g, '$1'],
  [/\br(?:ight|t)?[ .-]*o(?:f|\.)[ .-]*w(?:ay)?\b\.?|\br\/w\b/g, 'rightofway'],
  [/\b(?:first|second|third|fourth|fifth|sixth|\w+th|\d+\w\w) course\b[,:]?/g, ''],
  [/\b(deg|min|sec|ft|cor|pt|beg|th|rds?|chs?|lks?|[nsew])\.(?!\d)/g, '$1 '],
  [/ ?(?:,? more o[rf] less\b|m\/l\b|\+\/-|±|\+(?= ?f))/g, ' '],
  [/ +/g, ' '],
];

const SYNONYMS = [
  [/(?<![a-z\d])(?:th(?! +p)|thn|thnc|then|thense|th[a-z\d]{2,3}(?<!ri)ce)(?![a-z])/g, 'thence'],
  [/thence[;:,]?/g, ' thence '],
  [
    /\b(?:point|place|pt|pl)[ -]*of[ -]*(?:\w+ )?(?:begi \S+|beg[a-z]*|commencement|start\w*|origin)|(?<=\b(?:a|true) )(?:starting|beginning) point|\bwhere (?:\w+ ){1,2}beg[aiu]ns?\b|\bt?p\.? ?o\.? ?b\b|(?<=\bto (?:the )?)(?:beginning|beg|start(?:ing point)?)\b(?! of)/g,
    'pob',
  ],
  [
    /\b(north|south)[ -]?(east|west)(erly|ward|wardly)?\b/g,
    (_, ns, ew, ly) => COMPASS[ns] + COMPASS[ew] + (ly ? 'ly' : ''),
  ],
  [
    /\b(north|south|east|west)(erly|ward|wardly)?\b/g,
    (_, side, ly) => COMPASS[side] + (ly ? 'ly' : ''),
  ],
  [/\b([ns]) +([ew])(?= *(?:cor|1\/4|¼|\/4|quarter))/g, '$1$2'],
  [/\b([nsew]{1,2})'ly\b/g, '$1ly'],
  [/ ?\((?:[nsew]{1,2}|1\/4|seconds)\)/g, ''],
  [/\b(?!sec\b(?! of))([ns][ew])\/?c\b/g, '$1 corner'],
  [/(?<![a-z])(?:cor|crnr)\b/g, ' corner'],
  [/\b(?:alg|al)\b/g, 'along'],
  [/\b(?:ln|li)\b/g, 'line'],
  [/\b(bearing|course|direction) of\b/g, '$1'],
  [
    /\b(?:an? |one[ -])?(half|quarter|fourth|eighth)[ -](?:of )?(?:a )?mile\b/g,
    (_, part) => `1/${MILE_PARTS[part]} mile`,
  ],
  [/\bbelow\b/g, 's of'],
  [/\babove(?= (?:the|its|said) (?:[nsew]{1,2}) )/g, 'n of'],
  [/\bto(?:wards?)? the ([nsew])(?=,| and | \d| for )/g, '$1'],
  [/\b([nsew]) of and parallel (?:to|with)\b/g, '$1 of'],
  [/\bright-angle/g, 'right angle'],
  [/ of the same\b/g, ' thereof'],
  [/\bsd\b/g, 'said'],
  [/\bfr\b/g, 'from'],
  [/ ?& ?/g, ' and '],
  [/ +/g, ' '],
];

const rewrite = (text, rules) => rules.reduce((so, [form, to]) => so.replace(form, to), text);

/** Lower case, with compass words as letters ("ne", "nly") and "pob" for the point of beginning. */
export const respell = (passage) =>
  rewrite(mendDamage(rewrite(passage.toLowerCase(), REWRITES)), SYNONYMS);
