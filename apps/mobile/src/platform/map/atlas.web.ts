import { vendorUrl } from './vendor.web';

export const loadAtlas = async (): Promise<unknown> => (await fetch(vendorUrl('countries-50m.json'))).json();
