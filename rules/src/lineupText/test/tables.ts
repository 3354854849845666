export const ownCsv = `Match,Start,Red 1,Red 2,Blue 1,Blue 2
Qualification 1,11:50 AM,11111,2222,13333,724
Qualification 2,12:05 PM,5555,16666,7777,18888
Qualification 3,1:00 PM,724,7777,11111*,16666
Qualification 4,1:07 PM,18888,13333,2222,5555
Qualification 5,1:14 PM,7777,11111,5555,13333
Qualification 6,1:21 PM,2222,18888,16666,11111`;

export type Table = string[][];
export const join = (rows: Table, mark = "\t") =>
  rows.map((row) => row.join(mark)).join("\n");
