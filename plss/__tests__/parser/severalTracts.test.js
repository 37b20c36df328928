import { readingOf, rows } from './readings.js';

const SEVERAL = rows(`
  Sec 9 T42N R25W; Sec 15, same township and range; Sec 33 T43N R25W => 42N 25W 9 + 42N 25W 15 + 43N 25W 33
  Sec 9 T10S R49W; Sec 8 in township 11 south, of the same range => 10S 49W 9 + 11S 49W 8
  Sec 9, Township 10 South, Range S6 West and Sec 8 of said township => 10S 56W 9 + 10S 56W 8
  S1 and S2 T35N R21W => 35N 21W 1 + 35N 21W 2
  S2 T35N R21W and S14 T35N R22W => 35N 21W 2 + 35N 22W 14
  S14 T35N R22W, S2 T35N R21W => 35N 22W 14 + 35N 21W 2
  N2 and SE 14-12N-5W => 12N 5W 14 N2 + 12N 5W 14 SE
  NE/4, NW/4, SW/4 and SE/4 Sec 14 T12N R5W => 12N 5W 14 NE + 12N 5W 14 NW + 12N 5W 14 SW + 12N 5W 14 SE
  T12N R5W Sec 14: NE/4, S/2; Sec 15: All; Sec 22: Lots 1-4, S2N2 => 12N 5W 14 NE + 12N 5W 14 S2 + 12N 5W 15 + 12N 5W 22 S2N2 L1,L2,L3,L4
  T12N R5W⏎Sec 14 NE⏎Sec 15 SW⏎T13N R5W⏎Sec 2 N2 => 12N 5W 14 NE + 12N 5W 15 SW + 13N 5W 2 N2
  Sec 14 NE/4 and NW/4 of Sec 15, T12N R5W => 12N 5W 14 NE + 12N 5W 15 NW
  NE/4 Sec 14, NW/4 and SW/4 Sec 15, T12N R5W => 12N 5W 14 NE + 12N 5W 15 NW + 12N 5W 15 SW
  NE 14 & SW 15-12N-5W => 12N 5W 14 NE + 12N 5W 15 SW
  13 & 14-12N-5W => 12N 5W 13 + 12N 5W 14
  14-12N-5W, 15-12N-6W => 12N 5W 14 + 12N 6W 15
  6-12N-5W 7-12N-5W => 12N 5W 6 + 12N 5W 7
  6 12N 5W 14, 6 12N 5W 15 => 6 12N 5W 14 + 6 12N 5W 15
  12N 5W 14, 12N 6W 15 => 12N 5W 14 + 12N 6W 15
  12N 5W 14, 15 and 16 => 12N 5W 14 + 12N 5W 15 + 12N 5W 16
  Sections 1 through 4, T12N R5W => 12N 5W 1 + 12N 5W 2 + 12N 5W 3 + 12N 5W 4
  Secs. 1-3 & 10 T12N R5W => 12N 5W 1 + 12N 5W 2 + 12N 5W 3 + 12N 5W 10
  Sec 8 T41N R32W 4th PM and Sec 19 T129N R32W 5th PM => 46 41N 32W 8 + 5 129N 32W 19
  Tract 1: NE/4 Sec 14 T12N R5W. Tract 2: SW/4 Sec 3 T13N R5W => 12N 5W 14 NE + 13N 5W 3 SW
  Sixth Principal Meridian, Colorado T. 2 S., R. 97 W., sec. 4, lots 5 and 6, and S1/2NE1/4; sec. 5. => CO 6 2S 97W 4 S2NE L5,L6 + CO 6 2S 97W 5
  sec 14 and the north half of sec 23 t12n r5w => 12N 5W 14 + 12N 5W 23 N2
  Sec 3 T12N R5W and R6W => 12N 5W 3 + ?? 6W ?
  T. 154 N., R. 97 W., 5th P.M. Sec. 14 N2N2, SWNE => 5 154N 97W 14 N2N2 + 5 154N 97W 14 SWNE
  T12N R5W: Lot 1 and N2 and SE of Sec 4; T13N R5W: Sec 3 => 12N 5W 4 N2 L1 + 12N 5W 4 SE + 13N 5W 3
  NE Sec 14 and all of Sec 15, T12N R5W => 12N 5W 14 NE + 12N 5W 15
  All of Sections 13 and 14, and the N/2 of Section 23, T12N R5W => 12N 5W 13 + 12N 5W 14 + 12N 5W 23 N2
  NE/4 Sec 14 T12N R5W, SW/4 Sec 15 T12N R6W => 12N 5W 14 NE + 12N 6W 15 SW
  Sec 14 T12N R5W NE/4, Sec 15 T12N R6W SW/4 => 12N 5W 14 NE + 12N 6W 15 SW
  Sec 14 T12N R5W NE/4 Sec 15 T12N R6W SW/4 => 12N 5W 14 NE + 12N 6W 15 SW
  14-12N-5W NE⏎15-12N-5W SW => 12N 5W 14 NE + 12N 5W 15 SW
  NE 14-12N-5W⏎SW 15-12N-5W => 12N 5W 14 NE + 12N 5W 15 SW
  T12N R5W Sec 14 and Sec 2 T13N R5W => 12N 5W 14 + 13N 5W 2
  T12N R5W Sec 14 T13N R5W Sec 2 => 12N 5W 14 + 13N 5W 2
  Sec 14 & 23 T12N R5W => 12N 5W 14 + 12N 5W 23
  Sec 14/23 T12N R5W => 12N 5W 14 + 12N 5W 23
  1. NE/4 Sec 14 T12N R5W 2. SW/4 Sec 15 T12N R5W => 12N 5W 14 NE + 12N 5W 15 SW
  1) 14-12N-5W 2) 15-12N-5W => 12N 5W 14 + 12N 5W 15
  the South Half of the Northeast Quarter and the Southeast Quarter (S/2 NE/4 and SE/4) of Sec 4 T1N R20W => 1N 20W 4 S2NE + 1N 20W 4 SE
  NENE, SENE 14-12N-5W => 12N 5W 14 NENE + 12N 5W 14 SENE
  NE, SE 14-12N-5W 320 acres => 12N 5W 14 NE + 12N 5W 14 SE
  N2, S2 Sec 14 T12N R5W => 12N 5W 14 N2 + 12N 5W 14 S2
  E2W2, W2E2 Sec 14 T12N R5W => 12N 5W 14 E2W2 + 12N 5W 14 W2E2
  Sec 1 thru Sec 3 T12N R5W => 12N 5W 1 + 12N 5W 2 + 12N 5W 3
  Sections 1 to 3, inclusive, T. 2 S., R. 97 W. => 2S 97W 1 + 2S 97W 2 + 2S 97W 3
  S2 SE 14-12N-5W and S2 15-12N-5W => 12N 5W 14 S2SE + 12N 5W 15 S2
  Sec 14: S2; Sec 15: S2, T12N R5W => 12N 5W 14 S2 + 12N 5W 15 S2
  T12N R5W S2 and T13N R5W S2 => 12N 5W 2 + 13N 5W 2
  NE/4 Sec 14 T12N R5W Kansas; SW/4 Sec 2 T3N R5W Oklahoma => KS 12N 5W 14 NE + OK 3N 5W 2 SW
  KS 14-12S-5W, OK 2-3N-5W => KS 12S 5W 14 + OK 3N 5W 2
  ND051530N0950W0SN130 ND051530N0950W0SN140 => ND 5 153N 95W 13 + ND 5 153N 95W 14
  14-154-97, 15-154-97 => 154? 97? 14 + 154? 97? 15
`);

const RIVALS = rows(`
  12-5-14 => 5? 14? 12 or 12? 5? 14
  21-98-16 E 1/2 SW => 98? 16? 21 E2SW or 21? 98? 16 E2SW
  14-12-5 NE 1/4 160 AC => 12? 5? 14 NE or 14? 12? 5 NE
  14 12 5 W2 => 12? 5? 14 W2 or 14? 12? 5 W2
  14-12-5 E/2 => 12? 5? 14 E2 or 14? 12? 5 E2
  14-12-5 east half => 12? 5? 14 E2 or 14? 12? 5 E2
`);

const UNFINISHED = rows(`
  Lots 1, 2 and 3 T12N R5W => 12N 5W ? L1,L2,L3
  6 => ?? ?? 6
  6 12 => 12? ?? 6
  6 12N => 12N ?? 6
  T12N R => 12N ?? ?
  NE¼ Sec 14 => ?? ?? 14 NE
  S2 of NE/4, T35N, R21W => 35N 21W ? S2NE
  S2NE T35N R21W => 35N 21W ? S2NE
  T35N R21W S2NE => 35N 21W ? S2NE
  ND051530N0950W0 => ND 5 153N 95W ?
`);

describe.each([
  ['several tracts', SEVERAL],
  ['rival readings of bare numbers', RIVALS],
  ['unfinished text', UNFINISHED],
])('%s', (_name, cases) => {
  test.each(cases)('%j is %s, with no notice', (text, reading) => {
    expect(readingOf(text)).toEqual({ reading, notices: [] });
  });
});
