import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { mixed, object, string } from 'yup';
import { getErrorMessage } from '../../../api/errorMessages';
import { useUpdateProfileMutation } from '../../../api/generatedApi';
import { useToast } from '../../../components';

const profileSchema = object({
  displayName: string().trim().required('Enter your name.').max(60, 'Use up to 60 characters.'),
  username: string()
    .transform((text) => text.trim().replace(/^@/, '').toLowerCase())
    .matches(/^[a-z0-9_.]{3,24}$/, 'Use 3 to 24 letters, numbers, dots or underscores.'),
  homeCity: mixed().required('Pick your home city.'),
});

/** The name, username and city form. `saveProfile` resolves with the user, or undefined on failure. */
export function useProfileForm(user) {
  const toast = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName,
      username: user.username ?? '',
      homeCity: user.homeCity,
    },
  });

  async function saveProfile({ displayName, username, homeCity }) {
    const { data, error } = await updateProfile({
      profileUpdate: { displayName, username, homeCityId: homeCity.id },
    });
    if (error?.code === 'username_taken') {
      form.setError('username', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else if (error) {
      toast.showError(error);
    }
    return data;
  }

  return { form, saveProfile };
}
