import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { alwaysKeptOffline } from '../../api/queryCache';
import { deleteVehicle, listVehicles, saveVehicle } from '../../api/vehicles';

const queryKey = ['vehicles'];

export const useVehicles = () =>
  useQuery({ queryKey, queryFn: listVehicles, ...alwaysKeptOffline });

/** The list follows at once, and is loaded again in case a call that seemed to fail went through. */
function useVehicleChange(mutationFn, apply) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (answer, input) =>
      queryClient.setQueryData(queryKey, (list = []) => apply(list, answer, input)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export const useSaveVehicle = () =>
  useVehicleChange(saveVehicle, (list, saved) =>
    list.some(({ id }) => id === saved.id)
      ? list.map((car) => (car.id === saved.id ? saved : car))
      : [...list, saved],
  );

export const useDeleteVehicle = () =>
  useVehicleChange(deleteVehicle, (list, _, deletedId) =>
    list.filter(({ id }) => id !== deletedId),
  );
