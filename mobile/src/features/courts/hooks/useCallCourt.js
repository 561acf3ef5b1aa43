import { useOpenUrl } from './useOpenUrl';

export function useCallCourt() {
  const openUrl = useOpenUrl();
  return (phone) =>
    openUrl(
      `tel:${phone.replace(/\D/g, '')}`,
      `This device can't make calls. The number is ${phone}.`,
    );
}
