import path from 'node:path';

import Joi from 'joi';

import { type GeoName, readGeoNames } from '@/content/build/geoNames';
import { readYamlFile } from '@/content/build/sourceFiles';
import { buildTimeZoneOffsets } from '@/content/build/timeZones';
import { type CityLabels, labelTurkishCities } from '@/content/build/turkishCities';
import { localizedSchema } from '@/lib/content/packSchemas';
import type { CitiesPack, City, Localized } from '@/lib/content/types';

const MINIMUM_POPULATION = 100_000;
const MINIMUM_DIASPORA_POPULATION = 20_000;
const DIASPORA_COUNTRIES = new Set(
  'AT AU AZ BA BE BG CA CH CY DE DK FI FR GB GR MK NL NO SE XK'.split(' '),
);
const CAPITAL_CODE = 'PPLC';
/** Sections of a larger city, and historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);

/** GeoNames lists arrondissements, such as "Lyon 02", as cities. */
const NUMBERED_BOROUGH_PATTERN = / \d+/;

type ExtraNames = Pick<City, 'turkishName' | 'aliases'>;

const extraNamesSchema = Joi.object().pattern(
  Joi.string(),
  Joi.object({
    turkishName: Joi.string().optional(),
    aliases: Joi.array().items(Joi.string()).optional(),
  }),
);

const readExtraNames = (filePath: string, geoNames: GeoName[]): Map<number, ExtraNames> => {
  const namesByKey = readYamlFile<Record<string, ExtraNames>>(filePath, extraNamesSchema);
  return new Map(
    Object.entries(namesByKey).map(([key, names]) => {
      const [country, name] = key.split('/');
      const place = geoNames.find((entry) => entry.country === country && entry.name === name);
      if (!place) throw new Error(`${filePath}, item ${key}: GeoNames has no such city`);
      return [place.id, names];
    }),
  );
};

const isMajorCityAbroad = ({ name, country, featureCode, population }: GeoName): boolean => {
  if (country === 'TR' || EXCLUDED_FEATURE_CODES.has(featureCode)) return false;
  if (NUMBERED_BOROUGH_PATTERN.test(name)) return false;
  const minimum = DIASPORA_COUNTRIES.has(country)
    ? MINIMUM_DIASPORA_POPULATION
    : MINIMUM_POPULATION;
  return featureCode === CAPITAL_CODE || population >= minimum;
};

const createCity = (place: GeoName, labels: CityLabels, extraNames: ExtraNames = {}): City => {
  const { id, country, lat, lon, tz, population } = place;
  const aliases = [...(labels.aliases ?? []), ...(extraNames.aliases ?? [])];
  return {
    id: `gn-${id}`,
    ...labels,
    turkishName: extraNames.turkishName,
    aliases: aliases.length > 0 ? aliases : undefined,
    country,
    lat,
    lon,
    tz,
    population,
  };
};

/** Of cities that the picker would label identically, keeps the first, which is the largest. */
const removeDuplicateLabels = (cities: City[]): City[] => {
  const citiesByLabel = new Map<string, City>();
  for (const city of cities) {
    const label = [city.name, city.region, city.country].join('/');
    if (!citiesByLabel.has(label)) citiesByLabel.set(label, city);
  }
  return [...citiesByLabel.values()];
};

export const readCities = (
  contentDirectory: string,
): Pick<CitiesPack, 'items' | 'countries' | 'timeZones'> => {
  const directory = path.join(contentDirectory, 'cities');
  const geoNames = readGeoNames();
  const turkishLabels = labelTurkishCities(geoNames);
  const extraNames = readExtraNames(path.join(directory, 'names.yaml'), geoNames);
  const cities = geoNames
    .filter(
      (place) =>
        turkishLabels.has(place.id) || extraNames.has(place.id) || isMajorCityAbroad(place),
    )
    .map((place) => {
      const labels = turkishLabels.get(place.id) ?? { name: place.name, region: place.region };
      return createCity(place, labels, extraNames.get(place.id));
    });
  const items = removeDuplicateLabels(cities);
  const zoneNames = [...new Set(items.map(({ tz }) => tz))].sort();
  return {
    items,
    countries: readYamlFile<Record<string, Localized>>(
      path.join(directory, 'countries.yaml'),
      Joi.object().pattern(Joi.string(), localizedSchema),
    ),
    timeZones: Object.fromEntries(zoneNames.map((name) => [name, buildTimeZoneOffsets(name)])),
  };
};
