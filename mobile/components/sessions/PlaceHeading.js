import { DemoBadge, Stack, Text } from '../kit';

/** A place's name and address, with badges as `children`. */
export function PlaceHeading({ place: { name, address }, demo, children }) {
  return (
    <Stack gap="xs">
      <Text variant="title" role="heading" aria-level={2}>
        {name}
      </Text>
      {Boolean(address) && <Text variant="small">{address}</Text>}
      <Stack row wrap gap="s">
        {children}
        {Boolean(demo) && <DemoBadge />}
      </Stack>
    </Stack>
  );
}
