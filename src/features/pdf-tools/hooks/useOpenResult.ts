import { useRouter } from 'expo-router';

/** Returns a function that closes the tool and shows its one document, or the Library for several. */
export function useOpenResult(): (documentIds: string[]) => void {
  const router = useRouter();
  return (documentIds) => {
    // The screens below may show a document that has just become an earlier version.
    if (router.canDismiss()) router.dismissAll();
    if (documentIds.length > 1) router.navigate('/');
    else router.navigate({ pathname: '/documents/[id]', params: { id: documentIds[0] } });
  };
}
