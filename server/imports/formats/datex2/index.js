// DATEX II version 2: the ParkingFacilityTable. Each publisher is a source of its own.
import anyAscii from 'any-ascii';
import { UsageError } from '../../../usageError.js';
import { descendants, readXmlElements, textAt } from '../../files/xml.js';
import { readCount, readDay, readHeightCm, readNumber, readText } from '../../values.js';

const PARTS = ['publicationCreator', 'publicationTime', 'parkingFacility'];

function describe(source, creator) {
  const identifier = readText(textAt(creator, 'nationalIdentifier'), 80);
  if (!identifier) return;
  source.id = `datex2-${anyAscii(identifier).toLowerCase().replace(/\W+/g, '-')}`;
  // Identifiers start with the codes of a country and a platform: `DE-MDM-Stadt Stuttgart`.
  source.name = source.credit = identifier.replace(/^([A-Z]{2,3}-)+(?=.)/, '');
}

function carParkOf(facility, source) {
  const id = readText(facility.attributes.id, 100);
  if (!id) return { at: 'a parkingFacility', fault: 'no id' };
  const coordinate = (name) => readNumber(textAt(facility, 'facilityLocation', name));
  const count = (name) => readNumber(textAt(facility, name));
  const longTermOnly =
    count('totalParkingCapacityShortTerm') === 0 && count('totalParkingCapacityLongTerm') > 0;
  return {
    at: `facility ${id}`,
    ref: `${source.id}:${id}`,
    lat: coordinate('latitude'),
    lng: coordinate('longitude'),
    leftOut: longTermOnly ? 'long-term parking only' : undefined,
    name: textAt(facility, 'parkingFacilityName', 'value'),
    hasEvCharging: descendants(facility, 'assignedParkingSpaces').some(
      (spaces) =>
        textAt(spaces, 'fuelType') === 'battery' &&
        readCount(textAt(spaces, 'numberOfAssignedParkingSpaces')),
    ),
    details: {
      capacity: readCount(count('totalParkingCapacity')),
      maxHeightCm: readHeightCm(
        textAt(facility, 'characteristicsOfPermittedVehicles', 'vehicleHeight'),
      ),
    },
  };
}

async function* read(file, source) {
  let found = false;
  for await (const element of readXmlElements(file, PARTS)) {
    if (element.name === 'parkingFacility') {
      found = true;
      yield carParkOf(element, source);
    } else if (found) continue;
    else if (element.name === 'publicationCreator') describe(source, element);
    else if (element.name === 'publicationTime') source.date ??= readDay(element.text.trim());
  }
  if (!found) {
    throw new UsageError(
      'There is no <parkingFacility>: this is not a DATEX II v2 facility table.',
    );
  }
}

export const datex2 = {
  title: 'a DATEX II v2 ParkingFacilityTable (XML)',
  recognises: ({ container, head }) => container === 'xml' && head.includes('d2LogicalModel'),
  source: { id: 'datex2', kind: 'official', name: 'DATEX II', credit: 'DATEX II' },
  read,
};
