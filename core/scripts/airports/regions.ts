import type { Airport } from '../../src/airports/types';

/** By country, then by the code in `Airport.region`. */
const REGION_NAMES: Record<string, string> = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
    DE Delaware, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa,
    KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan,
    MN Minnesota, MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada,
    NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York, NC North Carolina,
    ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, RI Rhode Island,
    SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont, VA Virginia,
    WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming, PR Puerto Rico, VI Virgin Islands,
    GU Guam, AS American Samoa, MP Northern Mariana Islands`,
  CA: `AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick,
    NL Newfoundland and Labrador, NS Nova Scotia, NT Northwest Territories, NU Nunavut, ON Ontario,
    PE Prince Edward Island, QC Quebec, SK Saskatchewan, YT Yukon`,
  AU: `NSW New South Wales, NT Northern Territory, QLD Queensland, SA South Australia, TAS Tasmania,
    VIC Victoria, WA Western Australia`,
};

const regionNames = new Map(
  Object.entries(REGION_NAMES).flatMap(([country, list]) =>
    list.split(/,\s+/).map((entry) => {
      const [code, ...name] = entry.split(' ');
      return [`${country}-${code}`, name.join(' ')];
    })
  )
);

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const EVERYDAY_COUNTRY_NAMES: Record<string, string> = {
  US: 'USA',
  GB: 'UK England Scotland Wales',
  AE: 'UAE',
  NL: 'Holland',
  CZ: 'Czech Republic',
  TR: 'Turkey',
};

/** What people write after a town: "Portland Maine", "Auckland NZ". */
export function regionNamesOf({ country, region, icao, iata }: Airport): string[] {
  const regionName = regionNames.get(`${country}-${region}`) ?? '';
  // Country names for every small strip would make the file a tenth larger.
  if (!icao && !iata) return [regionName];
  return [
    regionName,
    country,
    countryNames.of(country) ?? '',
    EVERYDAY_COUNTRY_NAMES[country] ?? '',
  ];
}
