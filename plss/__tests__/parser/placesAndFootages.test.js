import { readingOf, rows } from './readings.js';

const PLACES = rows(`
  Sec 14 T2N R15E Texas County, Oklahoma => OK 2N 15E 14 @Texas
  Sec 14 T2N R5E Cimarron County => 2N 5E 14 @Cimarron
  Sec 14 T80N R10W Iowa County, Iowa => IA 80N 10W 14 @Iowa
  SW/4 Sec 14 T12N R5W, Hall County, NE => NE 12N 5W 14 SW @Hall
  SW 14-12N-5W Grand Island, NE => NE 12N 5W 14 SW
  Kingfisher County NE 14-15N-5W => 15N 5W 14 NE @Kingfisher
  Sec 14 T12S R25W in NW Kansas => KS 12S 25W 14
  the North One-half (N1/2) of Section No. 8, Township No. 84 North, Range No. 23 West of the 5th P.M., Story Co., IA => IA 5 84N 23W 8 N2 @Story
  Beginning at the NE corner of section nine, Township 12 North, Range 9 West, Hall County, Nebraska, thence west 80 rods, thence south 40 rods => NE 12N 9W 9 @Hall
  KS060070S0290W0SN01 => KS 6 7S 29W 1
  CO060010N0700W0SN300ASWSE => CO 6 1N 70W 30 SWSE
  NE 06 0010N 0200W 004 => NE 6 1N 20W 4
  Sec. 14, T. 1 S., R. 1 W., Ute P.M., Mesa Co., Colo. => CO 31 1S 1W 14 @Mesa
  NW/4NE/4 Sec 14, T12N, R5W, 6th P.M., Weld Co., CO => CO 6 12N 5W 14 NWNE @Weld
  SW4SE4 Section 6-154N-97W McKenzie County ND => ND 154N 97W 6 SWSE @McKenzie
  Sec 14, 12N, 5W, Canadian County => 12N 5W 14 @Canadian
  T154 R97 Sec 14 North Dakota => ND 154? 97? 14
  Sec 14 T154 R97 N.D. => ND 154? 97? 14
  Sec 14 R97 T154 South Dakota => SD 154? 97? 14
  14-154-97 North Dakota => ND 154? 97? 14
  Sec 14 T27N R13E Washington County OK => OK 27N 13E 14 @Washington
  Sec 14 T36N R1E New Mexico Principal Meridian, Colorado => CO 23 36N 1E 14
  Sec 14 T2N R7E Black Hills Meridian, Custer Co. S.D. => SD 7 2N 7E 14 @Custer
  Sec 14 T27N R31W, P.M., Montana => MT 20 27N 31W 14
  Sec 14 T12S R5W of the Principal Meridian, Kansas => KS 12S 5W 14
  Sec 14 T52N R24W Fourth Principal Meridian, St. Louis County, Minn. => MN 46 52N 24W 14 @St. Louis
  Sec 14 T12N R5W Lewis & Clark County MT => MT 12N 5W 14 @Lewis and Clark
  Sec 14 T96N R40W O'Brien County => 96N 40W 14 @O'Brien
  Sec 14 T28N R7E Dakota County NE => NE 28N 7E 14 @Dakota
  Sec 14 T5N R65W Weld and Adams Counties => 5N 65W 14 @Weld,Adams
  State: KS, Meridian: 6, Township: 12S, Range: 5W, Section: 14, Quarter: NE => KS 6 12S 5W 14 NE
  Township: 12 N Range: 5 W Section: 14 QQ: NENE County: Kingfisher => 12N 5W 14 NENE @Kingfisher
  Kingfisher 0105N05W => 5N 5W 1 @Kingfisher
  the W½ of the SW¼ of Sec. 12, Twp. 104, Rge. 50, Minnehaha County, S.D. => SD 104? 50? 12 W2SW @Minnehaha
  Govt Lot 2, Section 5, Township 55, Range 25, Itasca County => 55? 25? 5 L2 @Itasca
  Section 14, T12N, R5W, Sixth P.M., County of Hall, State of Nebraska => NE 6 12N 5W 14 @Hall
  sec 14 12n 5w hall co ne => NE 12N 5W 14 @Hall
  Nebraska NE 14-12N-5W => NE 12N 5W 14 NE
  NE 14-12S-5W Kansas => KS 12S 5W 14 NE
  northeast Kansas, 14-12S-15E => KS 12S 15E 14
  NE of Kingfisher, 14-16N-6W => 16N 6W 14 @Kingfisher
  nd051530n0950w0sn130anene => ND 5 153N 95W 13 NENE
  SD051230N0530WASN100 => SD 5 123N 53W 10 TDUP=A
  ND051490N0920W0SN260A => ND 5 149N 92W 26
  CO230340N0090W0SN07U => CO 23 34N 9W 7 SDUP=U
  MT 20 0270N 0310W 009 A S2NE => MT 20 27N 31W 9 S2NE
  6 12N 5W 14 NE Hall County => 6 12N 5W 14 NE @Hall
  6 12N 5W 14 Nebraska => NE 6 12N 5W 14
  6 12N 5W 14 KS => KS 6 12N 5W 14
  The Smith Family Trust, NE/4 14-12N-5W, Kingfisher Co., Okla. => OK 12N 5W 14 NE @Kingfisher
  Roger Mills 14-12N-25W => 12N 25W 14 @Roger Mills
  Le Flore County 14-5N-25E => 5N 25E 14 @Le Flore
  Golden Valley County, MT, Sec 14 T7N R21E => MT 7N 21E 14 @Golden Valley
  Yellow Medicine County MN 14-115-41 => MN 115? 41? 14 @Yellow Medicine
  Lac qui Parle Co 14-118N-44W => 118N 44W 14 @Lac qui Parle
`);

const FOOTAGES = rows(`
  20 34N 6W 2 1350FNL 1280FWL => 20 34N 6W 2 1350FNL 1280FWL
  about 5 miles north and 2 miles west of Hays, Kansas; 800 feet east and 1,600 feet north of the southwest corner of sec. 14, T. 12 S., R. 18 W. => KS 12S 18W 14 1600FSL 800FWL
  660' FNL & 1980' FEL of Section 14-12N-5W => 12N 5W 14 660FNL 1980FEL
  330 FNL 330 FEL of the NE/4 Sec 14 T12N R5W => 12N 5W 14 NE 330FNL 330FEL
  12N 5W 14 FNL 660 FWL 1320 => 12N 5W 14 660FNL 1320FWL
  Sec 14 T12S R5W 2310 North, 330 West, from SE corner => 12S 5W 14 2310FSL 330FEL
  1980 feet from the north line and 660 feet from the east line of Section 14, Township 12 North, Range 5 West => 12N 5W 14 1980FNL 660FEL
  200 meters south and 300 meters east of the northwest corner of sec. 9, T. 122 N., R. 63 W. => 122N 63W 9 656.17FNL 984.25FWL
  2,100 feet west and 75 feet north of the southeast corner, sec. 9, T. 122 N., R. 63 W. => 122N 63W 9 75FSL 2100FEL
  1350fnl 1280fwl 2-34n-6w => 34N 6W 2 1350FNL 1280FWL
`);

describe.each([
  ['states and counties', PLACES],
  ['footage calls', FOOTAGES],
])('%s', (_name, cases) => {
  test.each(cases)('%j is %s, with no notice', (text, reading) => {
    expect(readingOf(text)).toEqual({ reading, notices: [] });
  });
});
