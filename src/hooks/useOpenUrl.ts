import {useSnackbar} from '../components';
import {useDeviceServices} from '../services/DeviceServicesContext';

/** Returns a function that opens `url` in the system browser and reports a failure. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const {links} = useDeviceServices();
  const showSnackbar = useSnackbar();
  return url =>
    links
      .openUrl(url)
      .catch(() => showSnackbar({message: 'Couldn’t open your browser.'}));
}
