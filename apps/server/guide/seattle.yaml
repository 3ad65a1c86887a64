name: Seattle
country: US
center: [47.6062, -122.3321]
timeZone: America/Los_Angeles
currency: USD
airports: [SEA]
getAround: transit
base: { name: Downtown, at: [47.6105, -122.3375] }
costs: { lunch: 24, dinner: 52, transitRide: 3, taxiKm: 2.6, room: 240 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Pike Place Market, wiki: Pike Place Market, at: [47.6094, -122.3417], area: Downtown, kind: market, minutes: 105, hours: "09:00-17:00", fee: 0, indoor: true, kids: true, best: morning, note: "Fish throwers and flower stalls above several floors of odd shops." }
  - { name: Space Needle, wiki: Space Needle, at: [47.6205, -122.3493], area: Seattle Center, kind: viewpoint, minutes: 70, hours: "10:00-19:00", indoor: false, kids: true, best: sunset, note: "A revolving glass floor, and Mount Rainier on clear days." }
  - { name: Chihuly Garden and Glass, wiki: Chihuly Garden and Glass, at: [47.6206, -122.3505], area: Seattle Center, kind: gallery, minutes: 75, hours: "10:00-17:00", indoor: true, kids: true, note: "Room-sized glass sculpture that continues into a garden." }
  - { name: Museum of Pop Culture, wiki: Museum of Pop Culture, at: [47.6215, -122.3481], area: Seattle Center, kind: museum, minutes: 120, hours: "10:00-17:00", closed: [wed], indoor: true, kids: true, note: "Hendrix's guitars, science-fiction props and studios to play in." }
  - { name: Museum of Flight, wiki: Museum of Flight, at: [47.518, -122.2964], area: Boeing Field, kind: museum, minutes: 195, hours: "10:00-17:00", indoor: true, kids: true, note: "Board a Concorde, the first 747 and a presidential jet." }
  - { name: Kerry Park, wiki: Kerry Park, at: [47.6295, -122.3599], area: Queen Anne, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "The view with the Needle, downtown and Rainier in one frame." }
  - { name: Waterfront Park, wiki: "Waterfront Park (Seattle)", at: [47.6065, -122.342], area: Downtown, kind: park, minutes: 50, fee: 0, indoor: false, kids: true, note: "Descend the Overlook Walk from the market to the piers and the Great Wheel." }
  - { name: Pioneer Square, wiki: "Pioneer Square, Seattle", at: [47.6015, -122.334], area: Pioneer Square, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: false, note: "Brick blocks of the 1890s; paid tours visit the buried pavements beneath." }
  - { name: Ballard Locks, wiki: Ballard Locks, at: [47.6655, -122.3972], area: Ballard, kind: landmark, minutes: 60, hours: "07:00-21:00", fee: 0, indoor: false, kids: true, note: "Boats rise from salt water to fresh, and salmon climb a ladder in summer." }
  - { name: Seattle Aquarium, wiki: Seattle Aquarium, at: [47.6076, -122.343], area: Downtown, kind: aquarium, minutes: 105, hours: "09:30-18:00", indoor: true, kids: true, note: "Sea otters, a giant Pacific octopus and a tropical reef pavilion." }
  - { name: Seattle Art Museum, wiki: Seattle Art Museum, at: [47.6073, -122.3381], area: Downtown, kind: gallery, minutes: 100, hours: "10:00-17:00", closed: [mon, tue], indoor: true, kids: false, note: "Strongest in Northwest Coast Native carving and African art." }
  - { name: Olympic Sculpture Park, wiki: Olympic Sculpture Park, at: [47.6166, -122.3553], area: Seattle Center, kind: park, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "A zigzag path past Calder and Serra to the shore." }
  - { name: Seattle Central Library, wiki: Seattle Central Library, at: [47.6067, -122.3325], area: Downtown, kind: landmark, minutes: 30, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, note: "Ride the yellow escalators up through Koolhaas's glass lattice." }
  - { name: Gas Works Park, wiki: Gas Works Park, at: [47.6456, -122.3344], area: Fremont, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "Rusting towers and a kite hill above Lake Union's seaplanes." }
  - { name: Fremont Troll, wiki: Fremont Troll, at: [47.651, -122.3473], area: Fremont, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "A concrete giant gripping a real Beetle under the Aurora Bridge." }
  - { name: Discovery Park, wiki: "Discovery Park (Seattle)", at: [47.6583, -122.4188], area: Ballard, kind: nature, minutes: 120, fee: 0, indoor: false, kids: true, note: "Forest and bluff trails down to West Point lighthouse." }
foodAreas:
  - { name: Pike Place Market, at: [47.6094, -122.3417], only: lunch, note: "Chowder, salmon sandwiches and piroshki." }
  - { name: Capitol Hill, at: [47.614, -122.32], note: "Restaurants and roasteries on Pike and Pine." }
  - { name: Ballard, at: [47.6665, -122.383], note: "Oyster bars and breweries." }
  - { name: the Chinatown-International District, at: [47.5985, -122.324], note: "Dumplings, pho and a Japanese food hall." }
  - { name: Uptown, at: [47.6245, -122.3565], note: "Teriyaki and burgers by Seattle Center." }
  - { name: Fremont, at: [47.6505, -122.351], note: "Thai food and taprooms by the canal." }
dayTrips:
  - { name: Bainbridge Island, wiki: "Bainbridge Island, Washington", at: [47.624, -122.517], mode: ferry, travelMinutes: 35, minutes: 240, fare: 11, fee: 0, closed: [], note: "Skyline views from the deck, then Winslow's shops and free art museum." }
  - { name: Mount Rainier, wiki: Mount Rainier National Park, at: [46.786, -121.735], mode: car, travelMinutes: 160, minutes: 270, fare: 50, fee: 15, closed: [], note: "Wildflower trails at Paradise from July; check roads and entry rules first." }
  - { name: Snoqualmie Falls, wiki: Snoqualmie Falls, at: [47.5417, -121.8377], mode: car, travelMinutes: 40, minutes: 150, fare: 18, fee: 0, closed: [], note: "An 82 m waterfall with a short, steep trail to the river." }
tips:
  - "Link light rail runs from the airport to downtown in about 40 minutes."
  - "July to September is reliably dry, and a hooded jacket serves for the drizzle the rest of the year."
  - "Reach Pike Place before ten, and earlier on days when cruise ships are in."
  - "A combined Space Needle and Chihuly ticket costs less than the two apart."
  - "Walk on to ferries instead of driving, to avoid long vehicle queues."
  - "The monorail links Westlake to Seattle Center in about two minutes."
