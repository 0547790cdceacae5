const setOf = (words: string) => new Set(words.trim().toUpperCase().split(/\s+/));

/**
 * Identifiers have at most five letters, so a word that short is lowered only if it is listed here.
 * Words that are also common names of fixes are left out on purpose.
 */
export const SHORT_WORDS = setOf(`
a able about above add added after again ahead aid aids air alert all allow alone along also alter
am amend among an and angle annex anti any apart apply apron arc are area areas armed arms army as
ask at avoid aware away back bad band bank banks bar bare bars base based bases basic bay be beam
been begin being below bend berm berms best big bird birds black blast blind block blue board boat
boats body boom both bound box brake break brief bring broad brush build built burn burst bus but by
cable call calls camp can cargo carry case catch cause cease chaff chart check cited city civil class
clean clear climb clock close cloud coast code codes cold color come cone cones copy could count cover
crack crane crash crew crews crop cross curve cut cycle daily dam dams dark data date dates dawn day
days dead deep deer delay dense depth dial did dirt ditch do does done door doors down drain drift
drill drive drone drop drops dry dual due dusk dust duty each early earth east edge edges eight elk
else email empty end ends enter entry equal error even event ever every exact exist exit exits extra
eye eyes face faded fail false far farm fast fault fax fee fees feet fence few field fifth file filed
fill final find fire fires first five fix fixed fixes flag flags flare flash flat fleet flock flood
floor flow flown fly fog foot for force form forms found four free from front frost fuel full fully
gap gas gate gates gear geese get give given glare glide go goes going good grade grass great green
grid grids gross group guard guide gulf gulls gun guns had half hand hang hard has have he head hear
heard heavy held help here high hill hills his hold holds hole holes home hook hose hot hour hours
hover how ice icy idle if image imply in index inner input into is issue it item items its jet jets
join joint jump just keep kept key kind kite kites knots know known lack lake lamp lamps land lane
lanes large laser last late later law lawn laws lead least leave left leg legs less level lie lies
lieu life lift light like limit line lines link list lit live load loads local lock long look loop
loose loss lost lot low lower made mail main major make man many map maps mark marks mast masts may
mean means meet meets men met metal meter metre mid might mile miles minor minus mode model modes month
more most mount move moved much mud must name named names near need needs net never new next night
nil nine no noise non none noon nor north not note noted notes now occur ocean of off offer oil old
on once one ones only onto open opens or order other our out outer over own pad pads page pages paint
panel paper park part parts party pass past patch path paved pay peak per phase phone pilot pipe pit
pits place plain plan plane plans plant plate plow plus point pole poles pond poor port pose posed
poses post power pre prior pump pumps put quiet radar radio rain raise ramp ramps range rapid rate
reach read ready real rear red refer rest ridge rig right rigs rise risk risks river road roads roll
roof rose rotor rough round route row rows rule rules run runs ruts safe said same sand scale sea seal
seas seat seats see seen self send sent serve set seven shall sharp shift ship ships shore short show
shown shows shut side sides sight sign signs silo since site sites six size skid ski slope slot slots
slow slush small smoke snow so sod soft soil solar solid solo some soon sound south space span speed spill
spot spots spray stack staff stage stand start state stay steel steep step still stop stops storm strip
such sunny swept tab table tail take taken takes tall tank tanks taxi team tee ten term terms test
tests text than that the their them theme then there these they thick thin third this those three tie tight
till time times tip title to today too top tops total touch tow towed tower town track train tree
trees trial trim truck true try turf turn turns twice twin two type types ultra under unit units
unlit until up upon upper urban use used user users uses using valid value very via view voice wait
wake walk wall was wash watch water wave way ways we web week weeks well were west wet what wheel
when where which while white who whole whose why wide width will wind winds wing wings wire wires
with word words work works world worn would yard year years yet you your zero zone zones
`);

export const PROPER_NAMES = setOf(`
alabama alaska arizona arkansas california colorado connecticut delaware florida georgia hawaii idaho
illinois indiana iowa kansas kentucky louisiana maine maryland massachusetts michigan minnesota
mississippi missouri montana nebraska nevada ohio oklahoma oregon pennsylvania tennessee texas utah
vermont virginia washington wisconsin wyoming carolina dakota
albuquerque anchorage atlanta boston chicago cleveland dallas denver honolulu houston indianapolis
jacksonville memphis miami minneapolis oakland orlando phoenix seattle
america american atlantic australia bahamas canada canadian cuba europe iran iranian mexican mexico
oman pacific russia tehran ukraine
alpha bravo charlie delta echo foxtrot golf hotel india juliet kilo lima mike oscar papa quebec romeo
sierra tango victor whiskey yankee zulu
monday tuesday wednesday thursday friday saturday sunday
january february march april june july august september october november december
`);

/** Longer than an identifier, and said as written. */
export const LONG_ACRONYMS = setOf(
  'vortac unicom notams notamn notamr notamc snowtam sigmet airmet medevac'
);

export const US_STATES =
  'AK|AL|AR|AZ|CA|CO|CT|DC|DE|FL|GA|GU|HI|IA|ID|IL|IN|KS|KY|LA|MA|MD|ME|MI|MN|MO|MS|MT|NC|ND|NE|NH|NJ|NM|NV|NY|OH|OK|OR|PA|PR|RI|SC|SD|TN|TX|UT|VA|VI|VT|WA|WI|WV|WY';
