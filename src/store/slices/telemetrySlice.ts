import { createSlice } from '@reduxjs/toolkit';

export const telemetrySlice = createSlice({
  name: 'telemetry',
  initialState: {},
  reducers: {},
});
