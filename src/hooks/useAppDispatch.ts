import { useDispatch } from 'react-redux';
import type { AppDispatch } from '../usecases/AppThunk';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
