import { rawTimeZones } from "@vvo/tzdb";

function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();
}

export function formatTimeZoneName(name) {
  return name.replaceAll("_", " ");
}

const TIME_ZONES = rawTimeZones.map(({ name, group, countryName, mainCities, rawOffsetInMinutes }) => {
  const description = `${countryName} · ${mainCities.join(", ")}`;
  const searchText = foldText(`${formatTimeZoneName(name)} ${description}`);
  return { name, aliases: group, description, searchText, offsetMinutes: rawOffsetInMinutes };
});

/**
 * Returns the `{name, description, isCurrent}` of each IANA zone whose name, country or main cities contain
 * `searchText`. The zone `currentName` comes first, then the others by their distance from its UTC offset.
 */
export function searchTimeZones(searchText, currentName) {
  const currentZone =
    TIME_ZONES.find(({ name }) => name === currentName) ??
    TIME_ZONES.find(({ aliases }) => aliases.includes(currentName));
  const getRank = (zone) =>
    zone === currentZone ? -1 : Math.abs(zone.offsetMinutes - (currentZone?.offsetMinutes ?? 0));
  const foldedSearchText = foldText(searchText.trim());
  return TIME_ZONES.filter((zone) => zone.searchText.includes(foldedSearchText))
    .sort((first, second) => getRank(first) - getRank(second))
    .map((zone) => ({ name: zone.name, description: zone.description, isCurrent: zone === currentZone }));
}
