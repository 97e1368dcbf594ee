import {
  themePreferenceSetting,
  type ThemePreference,
} from '../services/themePreference';
import {createQueryFn, localApi} from './api';

const settingsApi = localApi.injectEndpoints({
  endpoints: build => ({
    themePreference: build.query<ThemePreference, void>({
      queryFn: createQueryFn(themePreferenceSetting.read),
      providesTags: ['device'],
    }),
  }),
});

export const {useThemePreferenceQuery} = settingsApi;
