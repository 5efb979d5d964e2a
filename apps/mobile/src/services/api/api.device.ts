import { createApi } from "./api";
import { defaultAddress } from "./defaultAddress";

export const deviceApi = createApi(process.env.EXPO_PUBLIC_API_URL || defaultAddress);
