import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import App from '../App';
import { createDevServices } from './devServices';

function DevApp() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    createDevServices().then(setServices);
  }, []);

  return services && <App services={services} />;
}

registerRootComponent(DevApp);
