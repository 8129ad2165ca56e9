import {
  useDeleteRegionMutation,
  useUpdateMeMutation,
  type Region,
} from '../services/generatedApi';

/** `error` is the failure of the last action. */
export function useRegionActions() {
  const [updateMe, update] = useUpdateMeMutation();
  const [requestDeletion, deletion] = useDeleteRegionMutation();

  function clearError() {
    update.reset();
    deletion.reset();
  }

  return {
    error: update.error ?? deletion.error,
    isPending: update.isLoading || deletion.isLoading,
    clearError,
    setHomeRegion({id}: Region) {
      clearError();
      updateMe({userChanges: {homeRegionId: id}});
    },
    deleteRegion({id}: Region) {
      clearError();
      requestDeletion({id});
    },
  };
}
