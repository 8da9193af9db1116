/** The states and territories with tidal water, by postal code. */
export const STATE_NAMES = {
  AK: 'Alaska',
  AL: 'Alabama',
  AS: 'American Samoa',
  CA: 'California',
  CT: 'Connecticut',
  DC: 'District of Columbia',
  DE: 'Delaware',
  FL: 'Florida',
  GA: 'Georgia',
  GU: 'Guam',
  HI: 'Hawaii',
  LA: 'Louisiana',
  MA: 'Massachusetts',
  MD: 'Maryland',
  ME: 'Maine',
  MP: 'Northern Mariana Islands',
  MS: 'Mississippi',
  NC: 'North Carolina',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NY: 'New York',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  PR: 'Puerto Rico',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  TX: 'Texas',
  VA: 'Virginia',
  VI: 'US Virgin Islands',
  WA: 'Washington',
};

export type StateCode = keyof typeof STATE_NAMES;

export function isStateCode(text: string | undefined): text is StateCode {
  return text !== undefined && Object.hasOwn(STATE_NAMES, text);
}
