import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { profileInputSchema } from '@database/inputSchemas';
import { useSessionStore } from '@store/sessionStore';
import { useUpdateProfile } from './useUpdateProfile';

const formSchema = profileInputSchema.omit({ autoDeleteAudio: true });

export function useProfileForm() {
  const user = useSessionStore(state => state.user);
  const profileUpdate = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(formSchema),
    defaultValues: user,
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: profileUpdate.isPending,
    isSaved: profileUpdate.isSuccess,
    saveProfile: handleSubmit(profile => profileUpdate.mutate(profile)),
  };
}
