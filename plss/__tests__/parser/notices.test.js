import { readingOf, rows } from './readings.js';

const DOUBTFUL = rows(`
  Sec 14 T12N R5W Nwnee => 12N 5W 14 => “Nwnee”
  Sec 14 T12N R5W, western => 12N 5W 14 => “western”
  Sec 14-16 T12N R5W => 12N 5W 14 + 12N 5W 15 + 12N 5W 16 => every section from 14 to 16
  S2 NE T35N R21W => 35N 21W 2 NE => “S2”
  NE/4, NW/4 Sec 14 T12N R5W => 12N 5W 14 NENW => “NE/4, NW/4”
  Lot 3, Block 2, Smith Addition, Sec 4 T1N R20W => 1N 20W 4 => “Lot 3, Block 2, Smith Addition, Sec 4”
  All of T12N R5W except Section 16 => 12N 5W ? => “except Section 16”
  NE/4 Sec 14 T12N R5W, less and except the SW/4 of Sec 14 T12N R5W, Kingfisher County => 12N 5W 14 NE @Kingfisher => “less and except the SW/4 of Sec 14 T12N R5W”
  NE1/4 EX RD 14-12-5 => 12? 5? 14 NE or 14? 12? 5 NE => “EX RD”
  160 acres in Sec 14 T12N R5W => 12N 5W 14 => “160 acres in Sec 14”
  Sec 14 T12N R70W Laramie County => 12N 70W 14 => “Laramie County”
  Sec 14 T12N R5W, NE => 12N 5W 14 NE => “NE”
  Hall County NE 14-12N-9W => 12N 9W 14 NE @Hall => “NE”
  2 miles north of Sec 14 T12N R5W => 12N 5W 14 => “2 miles north”
  SW SW NE 14-12N-5W 330 FSL 330 FWL => 12N 5W 14 SWSWNE => “330 FSL 330 FWL”
  800 feet east and 100 feet north of the southeast corner of Sec 14 T12N R5W => 12N 5W 14 => “800 feet east and 100 feet north of the southeast corner”
  12-5-14 and 13-5-14 => 5? 14? 12 + 5? 14? 13 => as section, township and range
  Sec 37 T12N R5W => 12N 5W 37 => Check Section 37
  SENE 22 3S 68W 6 => 6 3S 68W 22 SENE => “22 3S 68W 6”
  Sec 1 4 T12N R5W => 12N 5W 1 => “4”
  154-097-14abc => 154? 97? 14 SWNWNE => “abc”
  NE/4 or NW/4 Sec 14 T12N R5W => 12N 5W 14 NE + 12N 5W 14 NW => “NE/4 or NW/4”
  western Sec 14 T12N R5W => 12N 5W 14 => “western”
  Section 14-12N-5W 160 => 12N 5W 14 => “160”
  Sec 14 T12N R5 NE => 12N 5? 14 NE => “NE”
  T12N R5W 14 S => 12N 5W 14 => “S”
  Sec 14 T12N R5W E of the river => 12N 5W 14 => “E of the river”
  that part of the NE/4 lying north of the county road in Sec 14 T12N R5W => 12N 5W 14 NE => “part of the NE/4 lying north of the county road”
  NE/4 Sec 14 T12N R5W north of Highway 6 => 12N 5W 14 NE => “north of Highway 6”
  1/2 mile east of 14-12N-5W => 12N 5W 14 => “1/2 mile east”
  southwest of sec 14 12n 5w => 12N 5W 14 SW => “southwest”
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
  Lot 3, Sunny Acres, Sec 4 T1N R20W => 1N 20W 4 => “Lot 3, Sunny Acres, Sec 4”
  Lot 3 of Lakeview, Sec 4 T1N R20W => 1N 20W 4 => “Lot 3 of Lakeview, Sec 4”
  Lot 3 Park Place Sec 4 T1N R20W => 1N 20W 4 => “Lot 3 Park Place Sec 4”
  Northeast Quarter of Section 31 (NW/4), T20N R15E => 20N 15E 31 NE + 20N 15E 31 NW => “Northeast Quarter”
  NE/4 Sec 14 T12N R5W, LESS 2.5 AC IN NE COR => 12N 5W 14 NE => “LESS 2.5 AC IN NE COR”
  SEC 14 TWP 154 RGE 97 NE1/4 LESS RW 155.20 ACRES => 154? 97? 14 NE => “LESS RW”
  S14, T02 N, R05 E, C.O.S. 1234, PARCEL 2, ACRES 20.1 => 2N 5E 14 => “C.O.S. 1234, PARCEL 2”
  NE/4 NW/4 Sec 14 T12N R5W containing 320 acres => 12N 5W 14 NENW => “320 acres”
  N1/4 Sec 14 T12N R5W => 12N 5W 14 => “N1/4”
  3/4 of Sec 14 T12N R5W => 12N 5W 14 => “3/4 of Sec 14”
  NNE 14-12N-5W => 12N 5W 14 => “NNE”
  Sec 14 T154N R97W 250 FSL => 154N 97W 14 => “250 FSL”
  Sec 14 T154N R97W 250 FSL 300 FNL => 154N 97W 14 => “250 FSL 300 FNL”
  shot a buck on the back forty of 14-12n-5w => 12N 5W 14 => “back”
  gate is on the west side of sec 14 12n 5w => 12N 5W 14 => “west side of sec 14”
  Sec 14.5 T12N R5W => 12N 5W 14 => “5”
  Sec 14 T12N RSW => 12N ?? 14 => “RSW”
  Sec 14 T12N R5W3 => 12N 5W 14 => “3”
  Sec 14A T12N R5W => 12N 5W 14 => “A”
  6 12N 5W 14 15 => 6 12N 5W 14 => “15”
  6 12N 5W 14 N => 6 12N 5W 14 => “N”
  6 12N 5W 14 L => 6 12N 5W 14 => “L”
  6 12N 5W 14 NE 4 => 6 12N 5W 14 NE => “4”
  T12N R5W Sec 14 NE 1 => 12N 5W 14 NE => “1”
  NE NE 14 12N 5W NE => NE 12N 5W 14 NENE => “NE”
  14-12S-5W NE Kansas => KS 12S 5W 14 NE => “NE”
  14-12S-5W, NE Kansas => KS 12S 5W 14 NE => “NE”
  6 12N 5W 14 NE 1/ => 6 12N 5W 14 NE => “1”
  S2, S3 T35N R21W => 35N 21W 3 S2 => “S2”
  Sec 14 T12N R5W, excluding Sec 15 => 12N 5W 14 => “excluding Sec 15”
  NE part of Sec 14 T12N R5W => 12N 5W 14 => “NE part of Sec 14”
  northeast portion of Sec 14 T12N R5W => 12N 5W 14 => “northeast portion of Sec 14”
  NE side of 14-12N-5W => 12N 5W 14 => “NE side of 14”
  just NE of 14-12N-5W => 12N 5W 14 NE => “just”
  Sec 14 T12N R5W, Lot => 12N 5W 14 => “Lot”
  Sec 14 T12N R5W 2nd Addition => 12N 5W 14 => “Addition”
  Sec 14 T12N R5W 1/2 => 12N 5W 14 => “1/2”
  Sec 14 T12N R5W NE 1/2 => 12N 5W 14 NE => “NE 1/2”
  Sec 14 T12N R5W 160 acres m/l => 12N 5W 14 => “160 acres”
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
