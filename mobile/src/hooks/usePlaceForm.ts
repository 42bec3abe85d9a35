import { zodResolver } from '@hookform/resolvers/zod';
import { typedRadius } from '@mileage/core/input';
import {
  type FoundAddress,
  LIMITS,
  type Place,
  type Position,
  fault,
  placeInputSchema,
  positionSchema,
} from '@mileage/core/schemas';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PlaceRole } from '../components/places/placeRoles';
import { useGoBack, useSubmit } from '../components/ui';
import { useCall } from './data';
import { useSavePlace } from './useSavePlace';

const formSchema = placeInputSchema.pick({ label: true, address: true }).extend({
  radiusM: typedRadius,
  position: z
    .custom<Position | null>()
    .pipe(z.custom<Position>((value) => positionSchema.safeParse(value).success, fault('required'))),
});
export type PlaceFields = z.input<typeof formSchema>;
export type PlaceValues = z.output<typeof formSchema>;

export interface PlaceDraft {
  place?: Place;
  role?: PlaceRole;
  /** Where a trip's end puts it. */
  found?: FoundAddress;
}

interface PlaceForm {
  form: UseFormReturn<PlaceFields, unknown, PlaceValues>;
  moveTo(found: FoundAddress): void;
  save(): Promise<void>;
  remove(id: string): Promise<void>;
}

export function usePlaceForm({ place, role, found }: PlaceDraft): PlaceForm {
  const { t } = useTranslation();
  const call = useCall();
  const goBack = useGoBack('/places');
  const savePlace = useSavePlace();
  const intact = place?.damaged ? undefined : place;
  const start = found ?? intact;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      label: intact?.label ?? (role ? t(`places.roles.${role}`) : ''),
      address: start?.address ?? '',
      radiusM: String(intact?.radiusM ?? LIMITS.defaultRadiusM),
      position: start ? { lat: start.lat, lng: start.lng } : null,
    },
  });

  const save = useSubmit(form, async ({ position, ...fields }) => {
    await savePlace(place?.id, { ...fields, ...position }, role);
    goBack();
  });

  return {
    form,
    save,
    moveTo({ address, lat, lng }) {
      form.setValue('address', address, { shouldDirty: true });
      form.setValue('position', { lat, lng }, { shouldDirty: true });
      form.clearErrors(['address', 'position']);
    },
    async remove(id) {
      form.reset(form.getValues());
      await call('deletePlace', { params: { id } });
      goBack();
    },
  };
}
