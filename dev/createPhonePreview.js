import App from '../App';
import { createServices } from '../src/createServices';
import GridMapView from './map/GridMapView';
import { apiUrl } from './previewSettings';
import { createSimulatedPhone } from './standIns/createSimulatedPhone';

/** Builds the real app on stand-ins, and hands their controls to the panel and to browser tests. */
export default function createPhonePreview() {
  const { adapters, controls } = createSimulatedPhone({ storage: window.localStorage });
  const services = createServices({ adapters, apiUrl });

  window.simulatedPhone = controls;
  window.parent.dispatchEvent(new CustomEvent('phonestart', { detail: { controls, services } }));

  return function PhonePreview() {
    return <App services={services} MapView={GridMapView} />;
  };
}
