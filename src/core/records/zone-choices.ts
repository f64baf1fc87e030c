import { isKnownZone, type Zone } from '../time';
import { searchForm } from '../wording';

/** Hermes cannot list its time zones, so these large cities stand for them. */
const CITIES = {
  Africa: 'Abidjan Accra Addis_Ababa Algiers Cairo Casablanca Johannesburg Lagos Nairobi Tunis',
  America:
    'Anchorage Argentina/Buenos_Aires Bogota Caracas Chicago Denver Edmonton Halifax Havana Jamaica Lima Los_Angeles Mexico_City New_York Panama Phoenix Puerto_Rico Regina Santiago Sao_Paulo St_Johns Toronto Vancouver Winnipeg',
  Asia: 'Almaty Baghdad Baku Bangkok Beirut Colombo Dhaka Dubai Ho_Chi_Minh Hong_Kong Jakarta Jerusalem Kabul Karachi Kathmandu Kolkata Kuala_Lumpur Manila Qatar Riyadh Seoul Shanghai Singapore Taipei Tashkent Tbilisi Tehran Tokyo Yangon',
  Atlantic: 'Azores Canary Reykjavik',
  Australia: 'Adelaide Brisbane Darwin Hobart Melbourne Perth Sydney',
  Europe:
    'Amsterdam Athens Belgrade Berlin Brussels Bucharest Budapest Copenhagen Dublin Helsinki Istanbul Kyiv Lisbon London Madrid Moscow Oslo Paris Prague Riga Rome Sofia Stockholm Vienna Vilnius Warsaw Zurich',
  Pacific: 'Auckland Fiji Guam Honolulu',
};

const ZONES = Object.entries(CITIES).flatMap(([area, cities]) =>
  cities.split(' ').map((city) => `${area}/${city}`),
);

/** Zones whose city or continent holds the query. Any other zone is found by its full name, such as `Asia/Yerevan`. */
export function findZones(query: string, limit: number): Zone[] {
  const typed = query.trim().replaceAll(' ', '_');
  const listed = ZONES.filter((zone) => searchForm(zone).includes(searchForm(typed))).slice(0, limit);
  const candidates = listed.length === 0 && typed.includes('/') ? [typed] : listed;
  return candidates.filter(isKnownZone);
}
