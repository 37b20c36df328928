import { lines, readTable } from './readTable.js';

// Invented rows, in the layouts that state offices and their users keep.
const LAYOUTS = {
  'a lease and well number, with feet from a corner': [
    lines`
      KID,API_NUMBER,LEASE,WELL,FIELD,TOWNSHIP,TWN_DIR,RANGE,RANGE_DIR,SECTION,SPOT,FEET_NORTH,FEET_WEST,OPERATOR,STATE
      1001,15-143-20001,ABLE,1-14,Wildcat,12,S,5,W,14,NE SE SE,990,330,Acme,KS
      1002,15-051-20002,BAKER,2,Bemis,11,S,17,W,3,C NW SW,,,Acme,KS`,
    ['KS 6 12S 5W 14 NESESE 990FSL 330FEL', 'KS 6 11S 17W 3 NWSW'],
    ['ABLE 1-14', 'BAKER 2'],
  ],
  'quarter calls named largest and smallest': [
    lines`
      WELL_ID,COUNTY,TOWNSHIP,TWN_DIR,RANGE,RANGE_DIR,SECTION,QUARTER_CALL_1_LARGEST,QUARTER_CALL_2,QUARTER_CALL_3_SMALLEST,OWNER
      71,Ottawa,12,S,5,W,14,NE,SW,NW,Lincoln Farms
      72,Douglas,13,S,19,E,2,SE,NE,NE,Grant Dairy`,
    ['KS 6 12S 5W 14 NWSWNE', 'KS 6 13S 19E 2 NENESE'],
    ['71', '72'],
  ],
  'distances and their lines, and a bottom hole': [
    lines`
      API,Well_Name,BH_Sec,BH_Twp,BH_Range,Qtr_Qtr,Section,Township,Range,Meridian,Dist_N_S,Dir_N_S,Dist_E_W,Dir_E_W
      05-123-1,Elm 1,2,5N,65W,NWNE,14,6N,66W,6,660,FNL,1980,FEL
      05-067-2,Oak 2,3,33N,8W,SWSW,9,33N,9W,N,"1,000",S,700,W`,
    ['CO 6 6N 66W 14 NWNE 660FNL 1980FEL', 'CO 23 33N 9W 9 SWSW 1000FSL 700FWL'],
    ['Elm 1', 'Oak 2'],
  ],
  'footages in one cell, and no directions': [
    lines`
      FileNo,CurrentWellName,CountyName,Township,Range,Section,QQ,Footages
      9001,HAWK 1-22H,MCKENZIE,151,96,22,SWSE,330 FSL 1980 FEL
      9002,WREN 4,STARK,140,99,19,NENE,660 FNL  660 FEL`,
    ['ND 5 151N 96W 22 SWSE 330FSL 1980FEL', 'ND 5 140N 99W 19 NENE 660FNL 660FEL'],
    ['HAWK 1-22H', 'WREN 4'],
  ],
  'a column for each line': [
    lines`
      Name,Sec,Twp,Rge,FNL,FSL,FEL,FWL,St
      A,9,16N,7W,660,,1980,,OK
      B,10,16N,7W,,330,,990,OK`,
    ['OK 17 16N 7W 9 660FNL 1980FEL', 'OK 17 16N 7W 10 330FSL 990FWL'],
    ['A', 'B'],
  ],
  'sizes in the headers, out of order': [
    lines`
      Permit,Q40,Q160,Q10,Sec,Twn,Rng,PM,County
      1,SW,NE,SE,14.0,12.0 S,66.0 W,Sixth,041 - El Paso
      2,NW,SE,,1.0,44.0 N,8.0 E,New Mexico,109 - Saguache`,
    ['CO 6 12S 66W 14 SESWNE', 'CO 23 44N 8E 1 NWSE'],
    ['1', '2'],
  ],
  'Qtr before QtrQtr': [
    lines`
      Field name,T,R,S,Qtr,QtrQtr,County
      Home,80,6,10,NE,SW,Johnson Co.
      Creek,84,24,5,SE,NW,Story Co.`,
    ['IA 5 80N 6W 10 SWNE', 'IA 5 84N 24W 5 NWSE'],
    ['Home', 'Creek'],
  ],
  'a forty, and its quarter again': [
    lines`
      Tract,Quarter,QQ,Section,Township,Range,Meridian
      T-1,SE,NWSE,9,3N,6E,BH
      T-2,SW,NESW,10,3N,6E,BH`,
    ['SD 7 3N 6E 9 NWSE', 'SD 7 3N 6E 10 NESW'],
    ['T-1', 'T-2'],
  ],
  "BLM's padded numbers": [
    lines`
      Serial Number,Meridian,Township,Range,Section,Aliquot
      MTM 1,20,0350N,0560E,022,SWNE
      MTM 2,20,0080N,0030W,014,"N2,SW"`,
    ['MT 20 35N 56E 22 SWNE', 'MT 20 8N 3W 14 N2 + MT 20 8N 3W 14 SW'],
    ['MTM 1', 'MTM 2'],
  ],
  'well numbers': [
    lines`
      site_no,station_nm,depth
      4801,154-097-01ABB,80
      4802,152-104-11CB2,120`,
    ['ND 5 154N 97W 1 NWNWNE', 'ND 5 152N 104W 11 NWSW'],
    ['4801', '4802'],
  ],
  'a section in one cell and its part in another': [
    lines`
      Unit,S-T-R,Legal,County,Effective
      North,9-16N-7W,NE/4,Kingfisher,12-5-14
      South,10-16N-7W,S/2 SW/4,Kingfisher,1-7-15`,
    ['OK 17 16N 7W 9 NE', 'OK 17 16N 7W 10 S2SW'],
    ['North', 'South'],
  ],
  'descriptions under a header that says nothing': [
    lines`
      Who,Where,Region
      Jones,"NE/4 Sec 14, T12S, R5W",NW
      Brown,"SW/4 Sec 3, T11S, R17W",SE`,
    ['KS 6 12S 5W 14 NE', 'KS 6 11S 17W 3 SW'],
    ['Jones', 'Brown'],
    { state: 'KS' },
  ],
  "an owner's address beside the land": [
    lines`
      Name,Address,City,State,Zip,Sec,Twp,Rng,Land County,Region
      Ames,1 Main,Dallas,TX,75001,14,12S,5W,Ottawa,NW
      Bell,2 Elm,Omaha,NE,68102,3,11S,17W,Ellis,SE`,
    ['KS 6 12S 5W 14', 'KS 6 11S 17W 3'],
    ['Ames', 'Bell'],
  ],
  'lots, beside quarters and alone': [
    lines`
      ID,Gov_Lot,QQ,Sec,Twp,Rng,State
      1,4,NWNW,4,1N,21W,Montana
      2,1,,2,4N,21W,Montana
      3,0,SESE,2,4N,21W,Montana`,
    ['MT 20 1N 21W 4 L4', 'MT 20 4N 21W 2 L1', 'MT 20 4N 21W 2 SESE'],
    ['1', '2', '3'],
  ],
  'pasted cells with no header': [
    'Pump 1\tNE\t14\t12S\t5W\tKS\nPump 2\tSW\t3\t11S\t17W\tKS',
    ['KS 6 12S 5W 14 NE', 'KS 6 11S 17W 3 SW'],
    ['Pump 1', 'Pump 2'],
  ],
  'a plain list whose commas are not separators': [
    'NE/4 Sec 14, T12S, R5W, Kansas\nSW/4 Sec 9, T16N, R7W, I.M.',
    ['KS 6 12S 5W 14 NE', 'OK 17 16N 7W 9 SW'],
    ['', ''],
  ],
  'a plain list under a header': [
    'Legal\nNE/4 Sec 14, T12S, R5W, Kansas\n39.0091, -97.8448',
    ['KS 6 12S 5W 14 NE', 'KS 6 12S 5W 14'],
    ['', ''],
  ],
  'coordinates alone, without the minus sign': [
    'Stand;Lat;Long\nOak;39,0091;97,8448\nFar;31,0;99,0\nAsh;39,0092;97,8449',
    ['KS 6 12S 5W 14', 'outside_coverage', 'KS 6 12S 5W 14'],
    ['Oak', 'Far', 'Ash'],
  ],
  'words for directions, and several sections': [
    lines`
      Lease No,Sections,Tier,N/S,Range,E/W,State
      7,14 & 15,12,South,5,West,Kansas
      8,3,11,South,17,West,Kansas`,
    ['KS 6 12S 5W 14 + KS 6 12S 5W 15', 'KS 6 11S 17W 3'],
    ['7', '8'],
  ],
  'a description in some rows, and columns in the others': [
    lines`
      Name,Location,Sec,Twp,Rng,County
      A,NE 14-12S-5W,,,,Ottawa
      B,,3,11S,17W,Ellis
      C,SW/4,4,11S,17W,Ellis`,
    ['KS 6 12S 5W 14 NE', 'KS 6 11S 17W 3', 'KS 6 11S 17W 4 SW'],
    ['A', 'B', 'C'],
  ],
  'ABCD letters in a column each': [
    lines`
      Unique No,Township,Range,Dir,Section,Tract 1,Tract 2,Status,State
      1,30,22,W,5,C,D,A,MN
      2,111,37,W,27,A,B,A,MN`,
    ['MN 46 30N 22W 5 SESW', 'MN 5 111N 37W 27 NWNE'],
    ['1', '2'],
  ],
  'the section inside the legal, and the township apart': [
    lines`
      Lease,Twp,Rge,Legal,State
      L-1,12S,5W,NE/4 Sec 14,KS
      L-2,11S,17W,Section 3: W2NW,KS`,
    ['KS 6 12S 5W 14 NE', 'KS 6 11S 17W 3 W2NW'],
    ['L-1', 'L-2'],
  ],
  'measurements whose headers look like parts of an address': [
    lines`
      Right No,Discharge,Gal per sec,Priority,Use,TOWN,RANG,SECT,Q SEC,State
      1,12,3,1950,Stock,8N,3W,14,ACD,MT
      2,40,7,1962,Stock,35N,56E,22,B,MT`,
    ['MT 20 8N 3W 14 SESWNE', 'MT 20 35N 56E 22 NW'],
    ['1', '2'],
  ],
  'qualifiers that run from the fourth to the first': [
    lines`
      wr_num,twp,twp_dir,rng,rng_dir,sect,qual4,qual3,qual2,qual1,county,state
      501,12,S,5,W,14,,NE,SW,NW,OT,KS
      502,11,S,17,W,3,,,NC,SE,EL,KS
      503,11,S,17,W,4,,,,SE,EL,KS`,
    ['KS 6 12S 5W 14 NESWNW', 'KS 6 11S 17W 3 SE', 'KS 6 11S 17W 4 SE'],
    ['501', '502', '503'],
  ],
  'numbers as a GIS writes them': [
    'Name,Sec,Twp,Rng,State\nA,1.40000000000e+001,1.51e+002,9.6E+01,ND',
    ['ND 5 151N 96W 14'],
    ['A'],
  ],
  'a civil township beside the numbered one': [
    lines`
      Parcel,Township Name,Twp,Rng,Sec,Tax Description,Acres,County
      11-22,Stanley,138,49,18,SE1/4,160,Cass
      11-23,Stanley,138,49,19,W1/2 NE1/4,80,Cass`,
    ['ND 5 138N 49W 18 SE', 'ND 5 138N 49W 19 W2NE'],
    ['11-22', '11-23'],
  ],
};

test.each(Object.entries(LAYOUTS))('%s', async (_, [text, places, labels, choices]) => {
  expect(await readTable(text, choices)).toMatchObject({ places, labels });
  expect((await readTable(text.toLowerCase(), choices)).places).toEqual(places);
  expect((await readTable(text.toUpperCase(), choices)).places).toEqual(places);
});
