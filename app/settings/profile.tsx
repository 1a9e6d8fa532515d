import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { NameField } from '@/components/account/credentialFields';
import { AvatarField } from '@/components/settings/AvatarField';
import { FormScreen } from '@/components/shared/form/FormScreen';
import { displayNameSchema } from '@/lib/domain/account';
import { toOwnMember } from '@/lib/domain/couple';
import { useCurrentUser } from '@/lib/stores/profile';
import { saveProfile } from '@/lib/stores/settingsActions';
import type { PhotoValue } from '@/types/media';

const profileSchema = z.object({ displayName: displayNameSchema, avatar: z.custom<PhotoValue>() });

export default function ProfileScreen() {
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user?.displayName, avatar: user?.avatarPath },
  });
  if (!user) return null;

  return (
    <FormScreen title="your profile" hue="accent" form={form} onSave={saveProfile}>
      <Controller
        control={form.control}
        name="avatar"
        render={({ field }) => (
          <AvatarField member={toOwnMember(user)} value={field.value} onChange={field.onChange} />
        )}
      />
      <NameField control={form.control} name="displayName" returnKeyType="done" />
    </FormScreen>
  );
}
