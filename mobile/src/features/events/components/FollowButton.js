import { useFollowEventMutation, useUnfollowEventMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, IconButton } from '../../../components';

export function FollowButton({ event: { id: eventId, isFollowing }, isOverCover = false }) {
  const [followEvent] = useToastMutation(useFollowEventMutation, {
    successMessage: "Following. We'll send you updates.",
  });
  const [unfollowEvent] = useToastMutation(useUnfollowEventMutation);
  const props = {
    icon: isFollowing ? 'bell-ring-outline' : 'bell-outline',
    label: isFollowing ? 'Following' : 'Follow',
    onPress: () => (isFollowing ? unfollowEvent : followEvent)({ eventId }),
  };

  return isOverCover ? (
    <IconButton {...props} variant={isFollowing ? 'accent' : 'overlay'} />
  ) : (
    <Button {...props} variant={isFollowing ? 'primary' : 'secondary'} size="small" rounded />
  );
}
