name: San Francisco
aliases: [SF]
country: US
center: [37.7793, -122.4193]
timeZone: America/Los_Angeles
currency: USD
airports: [SFO, OAK, SJC]
getAround: transit
base: { name: Union Square, at: [37.788, -122.4075] }
costs: { lunch: 25, dinner: 55, transitRide: 3, taxiKm: 2.6, room: 250 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Golden Gate Bridge, wiki: Golden Gate Bridge, at: [37.8199, -122.4786], area: Presidio, kind: landmark, minutes: 90, hours: "06:00-18:30", fee: 0, indoor: false, kids: true, note: "Walk the east side from the welcome centre; bring a windproof layer." }
  - { name: Alcatraz Island, wiki: Alcatraz Island, at: [37.8267, -122.423], area: The Bay, kind: museum, minutes: 195, hours: "09:00-16:30", fee: 48, indoor: false, kids: true, best: morning, ferry: true, note: "Boats leave Pier 33; former guards and inmates narrate the cellhouse tour." }
  - { name: Golden Gate Park, wiki: Golden Gate Park, at: [37.7694, -122.475], area: Golden Gate Park, kind: park, minutes: 90, fee: 0, indoor: false, kids: true, note: "Follow car-free JFK Promenade and circle the boating lake." }
  - { name: Pier 39, wiki: Pier 39, at: [37.8087, -122.4098], area: Fisherman's Wharf, kind: landmark, minutes: 60, fee: 0, indoor: false, kids: true, note: "Sea lions haul out on the west docks, fewest in early summer." }
  - { name: Ferry Building, wiki: San Francisco Ferry Building, at: [37.7955, -122.3937], area: Embarcadero, kind: market, minutes: 60, hours: "08:00-18:00", fee: 0, indoor: true, kids: true, note: "Cheese, oysters and bread, with a large farmers' market on Saturday." }
  - { name: Chinatown, wiki: "Chinatown, San Francisco", at: [37.7947, -122.4072], area: Chinatown and North Beach, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: true, note: "See Waverly Place's balconies and the fortune cookie bakery in Ross Alley." }
  - { name: San Francisco Museum of Modern Art, wiki: San Francisco Museum of Modern Art, at: [37.7857, -122.4011], area: SoMa, kind: gallery, minutes: 135, hours: "12:00-17:00", closed: [wed], fee: 30, indoor: true, kids: false, note: "Seven floors, strong in Calder, Richter and photography." }
  - { name: Lombard Street, wiki: "Lombard Street (San Francisco)", at: [37.8021, -122.4187], area: Russian Hill, kind: street, minutes: 25, fee: 0, indoor: false, kids: true, note: "Ride the Powell-Hyde cable car to the top and walk down the eight bends." }
  - { name: Painted Ladies, wiki: Painted ladies, at: [37.7762, -122.4328], area: Haight and Alamo Square, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "Victorian houses against the skyline, seen from Alamo Square's lawn." }
  - { name: California Academy of Sciences, wiki: California Academy of Sciences, at: [37.7699, -122.4661], area: Golden Gate Park, kind: museum, minutes: 180, hours: "11:00-17:00", indoor: true, kids: true, note: "A rainforest dome, aquarium and planetarium under a planted roof." }
  - { name: Coit Tower, wiki: Coit Tower, at: [37.8024, -122.4058], area: Chinatown and North Beach, kind: viewpoint, minutes: 50, hours: "10:00-17:00", indoor: false, kids: false, note: "Murals of the 1930s below, bay views above; leave by the Filbert Steps." }
  - { name: Palace of Fine Arts, wiki: Palace of Fine Arts, at: [37.8029, -122.4484], area: Presidio, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: true, note: "A rotunda and lagoon that recall the 1915 world's fair." }
  - { name: Mission Dolores Park, wiki: Mission Dolores Park, at: [37.7598, -122.4271], area: Mission, kind: park, minutes: 50, fee: 0, indoor: false, kids: true, note: "A sunny slope with skyline views, near the 1791 mission and mural alleys." }
  - { name: Exploratorium, wiki: Exploratorium, at: [37.8014, -122.3976], area: Embarcadero, kind: museum, minutes: 165, hours: "12:00-17:00", closed: [mon], fee: 40, indoor: true, kids: true, note: "Hundreds of hands-on experiments on Pier 15." }
  - { name: Lands End, wiki: "Lands End (San Francisco)", at: [37.785, -122.5056], area: Richmond, kind: nature, minutes: 90, fee: 0, indoor: false, kids: false, best: sunset, note: "A cypress-lined cliff trail from the ruins of Sutro Baths." }
  - { name: Cable Car Museum, wiki: San Francisco Cable Car Museum, at: [37.7947, -122.4115], area: Chinatown and North Beach, kind: museum, minutes: 35, hours: "10:00-16:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "Watch the wheels that pull every cable car in the city." }
  - { name: Haight-Ashbury, wiki: Haight-Ashbury, at: [37.77, -122.4469], area: Haight and Alamo Square, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Record and vintage shops on the streets of the Summer of Love." }
  - { name: Twin Peaks, wiki: "Twin Peaks (San Francisco)", at: [37.7544, -122.4477], area: Twin Peaks, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: false, note: "A view straight down Market Street; skip it in fog." }
foodAreas:
  - { name: the Mission, at: [37.759, -122.421], note: "Burritos on Mission Street, newer kitchens on Valencia." }
  - { name: North Beach, at: [37.8, -122.409], note: "Pizza, cioppino and espresso bars." }
  - { name: Chinatown, at: [37.795, -122.407], note: "Dim sum and egg tarts." }
  - { name: the Ferry Building, at: [37.7955, -122.3937], only: lunch, note: "Oysters and sandwiches by the bay." }
  - { name: the Inner Sunset, at: [37.764, -122.4665], note: "Noodles and bakeries just outside Golden Gate Park." }
  - { name: the Marina, at: [37.8005, -122.4385], note: "Brunch and seafood on Chestnut Street." }
  - { name: Hayes Valley, at: [37.7767, -122.424], note: "Bistros downhill from Alamo Square." }
dayTrips:
  - { name: Muir Woods, wiki: Muir Woods National Monument, at: [37.892, -122.571], mode: car, travelMinutes: 45, minutes: 180, fare: 25, fee: 15, closed: [], note: "Boardwalks among old redwoods; parking or the shuttle must be reserved." }
  - { name: Sausalito, wiki: "Sausalito, California", at: [37.8591, -122.4853], mode: ferry, travelMinutes: 30, minutes: 210, fare: 28, fee: 0, closed: [], note: "Houseboats and a waterfront walk facing the city." }
  - { name: Sonoma, wiki: "Sonoma, California", at: [38.2919, -122.458], mode: car, travelMinutes: 70, minutes: 330, fare: 35, fee: 0, closed: [], note: "Tasting rooms around a Mexican-era plaza; book wineries ahead." }
tips:
  - "Carry a jacket even in July, when fog keeps the west side cold."
  - "Leave nothing in a parked car, including the boot, as break-ins target visitors."
  - "Alcatraz has one official ferry operator and sells out weeks ahead in summer."
  - "The California Street cable car has much shorter queues than the Powell lines."
  - "BART runs from the airport to downtown in about 30 minutes."
  - "The Tenderloin, just west of Union Square, is best walked around after dark."
