import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

// Two decimals are about 1 km: enough for a nearby search, too coarse to identify a home.
const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100;

export const locateDevice = createAsyncThunk(
  'location/locateDevice',
  async ({ shouldPrompt }, { extra: { geolocation } }) => {
    const permission = shouldPrompt
      ? await geolocation.requestPermission()
      : await geolocation.getPermission();
    if (permission !== 'granted') {
      return { status: permission, coordinates: null };
    }
    const { lat, lng } = await geolocation.getPosition({ shouldPrompt });
    return {
      status: 'granted',
      coordinates: { lat: roundCoordinate(lat), lng: roundCoordinate(lng) },
    };
  },
);

export const locationSlice = createSlice({
  name: 'location',
  initialState: { status: 'checking', coordinates: null },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(locateDevice.pending, (state, { meta }) => {
        if (meta.arg.shouldPrompt) {
          state.status = 'locating';
        }
      })
      .addCase(locateDevice.fulfilled, (state, { payload, meta }) => {
        // A silent check that overlaps the permission prompt reports the permission before it.
        if (meta.arg.shouldPrompt || state.status !== 'locating') {
          Object.assign(state, payload);
        }
      })
      .addCase(locateDevice.rejected, (state) => {
        state.status = state.coordinates ? 'granted' : 'unavailable';
      });
  },
});

export const selectLocation = (state) => state.location;
