import appConfig from '../../apps/mobile/app.json';

export default { ...appConfig.expo, name: 'Cheerline Dev' };
