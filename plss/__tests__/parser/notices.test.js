import { readingOf, rows } from './readings.js';

const DOUBTFUL = rows(`
  Sec 14 T12N R5W Nwnee => 12N 5W 14 => “Nwnee”
  Sec 14 T12N R5W, western => 12N 5W 14 => “western”
  Sec 14-16 T12N R5W => 12N 5W 14 + 12N 5W 15 + 12N 5W 16 => every section from 14 to 16
  S2 NE T35N R21W => 35N 21W 2 NE => “S2”
  NE/4, NW/4 Sec 14 T12N R5W => 12N 5W 14 NENW => “NE/4, NW/4”
  N/2 and SE/4 of the NW/4 of Sec 14 T12N R5W => 12N 5W 14 N2 + 12N 5W 14 SENW => “N/2 and SE/4 of the NW/4”
  N/2 of Lot 4, Sec 4 T1N R20W => 1N 20W 4 L4 => “N/2 of Lot 4”
  Lot 3, Block 2, Smith Addition, Sec 4 T1N R20W => 1N 20W 4 => “Lot 3, Block 2, Smith Addition”
  NE/4 except Lot 1, Sec 4, T12N R5W => 12N 5W 4 NE => “except Lot 1”
  Sec 4 T12N R5W except Lot 1 => 12N 5W 4 => “except Lot 1”
  All of T12N R5W except Section 16 => 12N 5W ? => “except Section 16”
  NE/4 less the NE/4 NE/4 of Sec 14 T12N R5W => 12N 5W 14 NE => “less the NE/4 NE/4”
  NE/4 Sec 14 T12N R5W, less and except the SW/4 of Sec 14 T12N R5W, Kingfisher County => 12N 5W 14 NE @Kingfisher => “less and except the SW/4 of Sec 14 T12N R5W”
  T12N R5W Sec 14: all except NE; Sec 15: N2 => 12N 5W 14 + 12N 5W 15 N2 => “except NE”
  Sections 1-4 T12N R5W except Section 2 => 12N 5W 1 + 12N 5W 2 + 12N 5W 3 + 12N 5W 4 => “except Section 2”
  NE1/4 EX RD 14-12-5 => 12? 5? 14 NE or 14? 12? 5 NE => “EX RD”
  southeast corner of Section 14, T12N R5W => 12N 5W 14 => “southeast corner”
  Beginning at the NE corner of the SW/4 of Sec 14, T12N R5W, thence S 45 E 200 feet, thence N 10°30' W 100 feet to the point of beginning => 12N 5W 14 => Metes and bounds are not followed
  A tract in the SW/4 of Sec 14 T12N R5W beginning 100 feet north of the SE corner of the NW/4; thence west 50 ft => 12N 5W 14 SW => Metes and bounds are not followed
  north 40 acres of the NE/4 Sec 14 T12N R5W => 12N 5W 14 NE => “north 40 acres”
  S 20 AC OF NW 14 12N 5W => 12N 5W 14 NW => “S 20 AC”
  160 acres in Sec 14 T12N R5W => 12N 5W 14 => “160 acres”
  Sec 14 T12N R70W Laramie County => 12N 70W 14 => “Laramie County”
  Sec 14 T12N R5W, NE => 12N 5W 14 NE => “NE”
  Hall County NE 14-12N-9W => 12N 9W 14 NE @Hall => “NE”
  2 miles north of Sec 14 T12N R5W => 12N 5W 14 => “2 miles north”
  330 FSL 330 FWL of the NE/4 Sec 14 T12N R5W => 12N 5W 14 NE => “330 FSL 330 FWL”
  SW SW NE 14-12N-5W 330 FSL 330 FWL => 12N 5W 14 SWSWNE => “330 FSL 330 FWL”
  800 feet east and 100 feet north of the southeast corner of Sec 14 T12N R5W => 12N 5W 14 => “800 feet east and 100 feet north of the southeast corner”
  500 feet south and 100 feet west of the center of Sec 14 T12N R5W => 12N 5W 14 => “500 feet south and 100 feet west”
  Sec 37 T12N R5W => 12N 5W 37 => Check Section 37
  SENE 22 3S 68W 6 => 6 3S 68W 22 SENE => “22 3S 68W 6”
  Sec 1 4 T12N R5W => 12N 5W 1 => “4”
  Norhteast 1/4 Sec 14 T12N R5W => 12N 5W 14 => “Norhteast 1/4”
  Sec 14 T12N R5W Exept Lot 1 => 12N 5W 14 => “Exept Lot 1”
  154-097-14abc => 154? 97? 14 SWNWNE => “abc”
  NE/4 or NW/4 Sec 14 T12N R5W => 12N 5W 14 NE + 12N 5W 14 NW => “or”
  eastern half of Sec 14 T12N R5W => 12N 5W 14 => “half”
  western Sec 14 T12N R5W => 12N 5W 14 => “western”
  Section 14-12N-5W 160 => 12N 5W 14 => “160”
  Sec 14 T12N R5 NE => 12N 5? 14 NE => “NE”
  T12N R5W 14 S => 12N 5W 14 => “S”
  Sec 14 T12N R5W E of the river => 12N 5W 14 => “E of the river”
  that part of the NE/4 lying north of the county road in Sec 14 T12N R5W => 12N 5W 14 NE => “part”
  NE/4 Sec 14 T12N R5W north of Highway 6 => 12N 5W 14 NE => “north”
  1/2 mile east of 14-12N-5W => 12N 5W 14 => “1/2 mile east”
  southwest of sec 14 12n 5w => 12N 5W 14 SW => “southwest”
  N/2 of Sections 14 and 15, T12N R5W => 12N 5W 14 N2 + 12N 5W 15 N2 => “Sections 14 and 15”
  NE/4 of Sec 14 and 15, T12N R5W => 12N 5W 14 NE + 12N 5W 15 NE => “Sec 14 and 15”
  Sec 14 NE/4 Sec 15 T12N R5W => 12N 5W 14 NE + 12N 5W 15 => “NE/4”
  NE/4 Sec 14 T12N R5W SW/4 => 12N 5W 14 NE + 12N 5W 14 SW => “NE/4”
  Sec. 14, 160 acres, T12N R5W => 12N 5W 14 => “160 acres”
  Sec 14, 2 wells, T12N R5W => 12N 5W 14 => “2”
  NE/4 Sec 14 T12N R5W 12/5/14 => 12N 5W 14 NE => “12/5/14”
  12/5/14 NE/4 Sec 14 T12N R5W => 12N 5W 14 NE => “12/5/14”
  Well 2, 14-12N-5W => 12N 5W 14 => “2”
  Jones 1-14 12N 5W => 12N 5W 14 => “1”
  Tract 37, T12N R5W => 12N 5W ? => “Tract 37”
  Lot 2 NE1/4 Sec 4 T1N R20W => 1N 20W 4 NE L2 => “Lot 2 NE1/4”
  Lot 3, Sunny Acres, Sec 4 T1N R20W => 1N 20W 4 => “Lot 3, Sunny Acres”
  Lot 3 of Lakeview, Sec 4 T1N R20W => 1N 20W 4 => “Lot 3 of Lakeview”
  Lot 3 Park Place Sec 4 T1N R20W => 1N 20W 4 => “Lot 3 Park Place”
  Northeast Quarter of Section 31 (NW/4), T20N R15E => 20N 15E 31 NE + 20N 15E 31 NW => “Northeast Quarter”
  NE/4 (except the north 10 acres) of Sec 14 T12N R5W => 12N 5W 14 NE => “except the north 10 acres”
  Except Lot 1, Sec 4 T12N R5W => 12N 5W 4 => “Except Lot 1”
  NE/4 Sec 14 T12N R5W, LESS 2.5 AC IN NE COR => 12N 5W 14 NE => “LESS 2.5 AC IN NE COR”
  SEC 14 TWP 154 RGE 97 NE1/4 LESS RW 155.20 ACRES => 154? 97? 14 NE => “LESS RW 155.20 ACRES”
  S14, T02 N, R05 E, C.O.S. 1234, PARCEL 2, ACRES 20.1 => 2N 5E 14 => “ACRES 20.1”
  NE/4 NW/4 Sec 14 T12N R5W containing 320 acres => 12N 5W 14 NENW => “320 acres”
  N1/4 Sec 14 T12N R5W => 12N 5W 14 => “N1/4”
  N 1/3 of Sec 14 T12N R5W => 12N 5W 14 => “N 1/3”
  3/4 of Sec 14 T12N R5W => 12N 5W 14 => “3/4”
  NNE 14-12N-5W => 12N 5W 14 => “NNE”
  SHL: 250 FSL 500 FWL Sec 14 T154N R97W; BHL: 200 FNL 500 FWL Sec 2 T154N R97W => 154N 97W 14 250FSL 500FWL + 154N 97W 2 200FNL 500FWL => “BHL”
  Sec 14 T154N R97W 250 FSL 500 FWL 200 FNL 500 FWL => 154N 97W 14 => “250 FSL 500 FWL”
  Sec 14 T154N R97W 250 FSL => 154N 97W 14 => “250 FSL”
  Sec 14 T154N R97W 250 FSL 300 FNL => 154N 97W 14 => “250 FSL 300 FNL”
  660 feet from the south line and 660 feet from the west line of the quarter section, NE/4 Sec 14 T12N R5W => 12N 5W 14 NE => “660 feet from the south line and 660 feet from the west line”
  660 FSL 660 FWL of Lot 3, Sec 4 T12N R5W => 12N 5W 4 L3 => “660 FSL 660 FWL”
  NE/4 Sec 14 T12N R5W, 2400 feet north and 2400 feet east of the SW corner of said quarter => 12N 5W 14 NE => “2400 feet north and 2400 feet east of the SW corner”
  Sec 14 T2N R7E near Indian Creek => 2N 7E 14 => “near”
  M6 T12N R5W S14 => 6 12N 5W 14 => “M”
  shot a buck on the back forty of 14-12n-5w => 12N 5W 14 => “shot a buck”
  gate is on the west side of sec 14 12n 5w => 12N 5W 14 => “gate”
  Sec 14 T12N R5W 47.8021, -103.2833 => 12N 5W 14 => “47.8021, -103.2833”
  Sec 14.5 T12N R5W => 12N 5W 14 => “5”
  Sec 14 T12N RSW => 12N ?? 14 => “RSW”
  Sec 14 T12N R5VV => 12N 5? 14 => “VV”
  Sec 14 T12N R5W3 => 12N 5W 14 => “3”
  Sec 14A T12N R5W => 12N 5W 14 => “A”
  6 12N 5W 14 15 => 6 12N 5W 14 => “15”
  6 12N 5W 14 N => 6 12N 5W 14 => “N”
  6 12N 5W 14 L => 6 12N 5W 14 => “L”
  6 12N 5W 14 NE 4 => 6 12N 5W 14 NE => “4”
  T12N R5W Sec 14 NE 1 => 12N 5W 14 NE => “1”
  Sec 14:⏎NE/4⏎SW/4⏎T12N R5W => 12N 5W 14 NESW => “NE/4 SW/4”
  NE NE 14 12N 5W NE => NE 12N 5W 14 NENE => “NE”
  14-12S-5W NE Kansas => KS 12S 5W 14 NE => “NE”
  14-12S-5W, NE Kansas => KS 12S 5W 14 NE => “NE”
  6 12N 5W 14 NE 1/ => 6 12N 5W 14 NE => “1”
  S2, S3 T35N R21W => 35N 21W 3 S2 => “S2”
  NE/4 Sec 14 T12N R5W less Lot 1; and Lot 2 => 12N 5W 14 NE => “less Lot 1; and Lot 2”
  NE/4 Sec 14 and NW/4 Sec 15 except the north 10 acres, T12N R5W => 12N 5W 14 NE + 12N 5W 15 NW => “except the north 10 acres”
  NE/4 of Sec 14, except the road, and the SW/4 of Sec 15, all in T12N R5W => 12N 5W 14 NE => “except the road, and the SW/4 of Sec 15”
  Sec 14 T12N R5W, excluding Sec 15 => 12N 5W 14 => “excluding Sec 15”
  everything but the NE/4 of Sec 14 T12N R5W => 12N 5W 14 => “but the NE/4”
  NE/4 Sec 14 T12N R5W reserving the minerals => 12N 5W 14 NE => “reserving the minerals”
  Commencing at the southwest corner of Section 9, thence north 660 feet, thence east 330 feet, all in Township 12 North, Range 5 West => 12N 5W 9 => Metes and bounds are not followed
  the NE corner of the NW/4 of Sec 14 T12N R5W => 12N 5W 14 NW => “NE corner”
  N/4 corner Sec 14 T12N R5W => 12N 5W 14 => “N/4 corner”
  NE part of Sec 14 T12N R5W => 12N 5W 14 => “NE part”
  northeast portion of Sec 14 T12N R5W => 12N 5W 14 => “northeast portion”
  NE 40 of the SW/4 Sec 14 T12N R5W => 12N 5W 14 NESW => “40”
  NE 10 acres of the SW/4 Sec 14 T12N R5W => 12N 5W 14 NESW => “10 acres”
  E 80 14-12N-5W => 12N 5W 14 => “E 80”
  west eighty of the NW/4 Sec 14 T12N R5W => 12N 5W 14 NW => “west eighty”
  NE side of 14-12N-5W => 12N 5W 14 => “NE side”
  just NE of 14-12N-5W => 12N 5W 14 NE => “just”
  N2 less NE 14-12N-5W => 12N 5W 14 N2 => “less NE”
  NE/4 w/o Lot 1 Sec 4 T12N R5W => 12N 5W 4 NE => “w/o Lot 1”
  Sec 14 T12N R5W, Lot => 12N 5W 14 => “Lot”
  Sec 14 T12N R5W 2nd Addition => 12N 5W 14 => “2nd”
  Sec 14 T12N R5W 1/2 => 12N 5W 14 => “1/2”
  Sec 14 T12N R5W NE 1/2 => 12N 5W 14 NE => “NE 1/2”
  Sec 14 T12N R5W 160 acres m/l => 12N 5W 14 => “160 acres”
  Section 14 North 80 acres T12N R5W => 12N 5W 14 => “North 80 acres”
  14 T12N R5W north 80 acres => 12N 5W 14 => “north 80 acres”
  6 12N 5W 14 NE, SW => 6 12N 5W 14 NESW => “NE, SW”
  20 12N 5W NE => 12N 5W 20 NE => “NE”
  6 12X 5W 14 => ?? 5W 14 => “6 12X”
  6 12N 5W 14 XX => 6 12N 5W 14 => “XX”
  6 12N 5W 14 NN => 6 12N 5W 14 => “NN”
  Sec 14 T12N R5W 6 => 12N 5W 14 => “6”
  Sec 14 T12N R5W 46 => 12N 5W 14 => “46”
  NE 4 14 12N 5W => 12N 5W 14 NE => “4”
`);

test.each(DOUBTFUL)('%j is %s, with a notice about %s', (text, expected, words) => {
  const { reading, notices } = readingOf(text);
  expect(reading).toBe(expected);
  expect(notices[0]).toContain(words);
});
