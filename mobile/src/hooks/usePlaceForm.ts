import { zodResolver } from '@hookform/resolvers/zod';
import { typedDecimal } from '@mileage/core/input';
import {
  type FoundAddress,
  LIMITS,
  type Place,
  type Position,
  decimalSchema,
  fault,
  placeInputSchema,
  positionSchema,
} from '@mileage/core/schemas';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type PlaceRole, savePlace } from '../components/places/placeRoles';
import { useGoBack, useSubmit } from '../components/ui';
import { useCall } from './data';

const { label, address, radiusM } = placeInputSchema.shape;

export const typedRadius = z
  .string()
  .transform((text) => text.replace(/m\s*$/i, ''))
  .pipe(
    typedDecimal(
      decimalSchema.refine((metres) => radiusM.safeParse(Number(metres)).success, fault('radius_range')),
    ),
  )
  .transform(Number);

const formSchema = z.object({
  label,
  address,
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
  const start = found ?? place;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      label: place?.label ?? (role ? t(`places.roles.${role}`) : ''),
      address: start?.address ?? '',
      radiusM: String(place?.radiusM ?? LIMITS.defaultRadiusM),
      position: start ? { lat: start.lat, lng: start.lng } : null,
    },
  });

  const save = useSubmit(form, async ({ position, ...fields }) => {
    await savePlace(call, place?.id, { ...fields, ...position }, role);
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
