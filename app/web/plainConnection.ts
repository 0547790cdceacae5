// NetInfo prefers this API, which reports changes of speed and can miss going offline or online.
Reflect.deleteProperty(Navigator.prototype, 'connection');
