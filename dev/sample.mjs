// Sample files for screenshots, as of Monday 2030-01-14.
export const SAMPLE = {
  'todo.txt': `(A) 2030-01-02 Pay rent +Money due:2030-01-13 rec:+1m
(A) Book the dentist @phone
(B) 2030-01-09 Call plumber about the **boiler** +House @phone due:2030-01-14 rem:14:00 rec:+6m
(C) Review the [launch notes](https://example.org/launch/notes?draft=2) and update \`CHANGELOG\` +Work @desk due:2030-01-15
(D) Renew passport @errands due:2030-02-12
Buy stamps
Water the plants due:2030-01-19 rec:1w
Descale the kettle rec:often
Send the meter reading +House due:2030-01-11
Take out the recycling due:2030-01-14 rec:1w
Ask @sam about the +House keys ref:42
File the tax return +Money t:2030-03-01 due:2031-01-31
+Holiday +Homework h:1
x 2030-01-14 2030-01-10 Post the parcel @errands
`,
  'done.txt': `x 2029-12-30 Plan January meals
x 2029-12-30 Write thank-you cards
x 2029-12-30 Bleed the radiators +House
x 2030-01-11 Back up photos
x 2030-01-11 Cancel the gym trial +Money @phone
x 2030-01-13 Pick up the parcel @errands
x 2030-01-13 Water the plants due:2030-01-12 rec:1w
x 2030-01-13 Submit the expense report +Work @desk
`,
};

export const AWKWARD = `(A) Read through all the insurance papers before the end of the month, sign the pages that are marked, file a copy with the others and send the rest back by recorded post +Household-administration-and-paperwork @desk due:2031-11-28 rem:18:45 rec:+1y
(B) اتصل بالسباك بخصوص السخان قبل نهاية الأسبوع +البيت @هاتف due:2030-01-14
לקנות חלב ולחם +קניות due:2030-01-10
(C) 会議の資料を準備して、来週の月曜日までに全員に送る +仕事 @会社 due:2030-01-16
https://example.org/a/very/long/address/that/has/nowhere/to/break/at/all/0123456789012345678901234567890123456789
Ambiguous date due:01/02/2030 rem:25:00
Feed the 🐈 and *water* the 🌱 +Café☕ +a +b +c @d @e @f k:v
${'*'.repeat(100_000)}
`;
