name: Rio de Janeiro
aliases: [Rio]
country: BR
center: [-22.9068, -43.1729]
timeZone: America/Sao_Paulo
currency: BRL
airports: [GIG, SDU]
getAround: taxi
base: { name: Copacabana, at: [-22.971, -43.185] }
costs: { lunch: 60, dinner: 120, transitRide: 7.9, taxiKm: 4, room: 600 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Christ the Redeemer, wiki: "Christ the Redeemer (statue)", at: [-22.9519, -43.2105], area: Corcovado, kind: landmark, minutes: 150, hours: "08:00-18:00", indoor: false, kids: true, best: morning, note: "A cog train climbs through forest from Cosme Velho; book an early slot." }
  - { name: Sugarloaf Mountain, wiki: Sugarloaf Mountain, at: [-22.9494, -43.1567], area: Urca, kind: viewpoint, minutes: 150, hours: "08:30-20:00", indoor: false, kids: true, best: sunset, note: "Two cable cars from Praia Vermelha; stay as the city lights come on." }
  - { name: Copacabana Beach, wiki: "Copacabana, Rio de Janeiro", at: [-22.967, -43.1806], area: Copacabana, kind: beach, minutes: 105, fee: 0, indoor: false, kids: true, note: "Four kilometres of sand, kiosks and wave-patterned pavement." }
  - { name: Ipanema Beach, wiki: Ipanema, at: [-22.9868, -43.205], area: Ipanema, kind: beach, minutes: 120, fee: 0, indoor: false, kids: true, note: "Hire a chair near Posto 9, facing the Dois Irmãos peaks." }
  - { name: Selarón Steps, wiki: Escadaria Selarón, at: [-22.9153, -43.1792], area: Lapa and Santa Teresa, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: true, best: morning, note: "A stairway covered with tiles from around the world." }
  - { name: Botanical Garden, wiki: Rio de Janeiro Botanical Garden, at: [-22.9675, -43.2239], area: Jardim Botânico, kind: garden, minutes: 105, hours: "08:00-17:00", closed: [wed], indoor: false, kids: true, note: "An avenue of imperial palms, giant lilies and wild marmosets." }
  - { name: Santa Teresa, wiki: "Santa Teresa, Rio de Janeiro", at: [-22.9215, -43.186], area: Lapa and Santa Teresa, kind: neighbourhood, minutes: 105, fee: 0, indoor: false, kids: false, note: "Ride the yellow tram over the Lapa arches to studios and hillside villas." }
  - { name: Museum of Tomorrow, wiki: Museum of Tomorrow, at: [-22.8941, -43.1794], area: Centro, kind: museum, minutes: 90, hours: "10:00-18:00", closed: [wed], indoor: true, kids: true, note: "Calatrava's pier building, with exhibits on the planet's future." }
  - { name: Arpoador, wiki: Arpoador, at: [-22.9895, -43.1915], area: Ipanema, kind: viewpoint, minutes: 40, fee: 0, indoor: false, kids: false, best: sunset, note: "The rock where crowds applaud the sunset." }
  - { name: Maracanã, wiki: Maracanã Stadium, at: [-22.9122, -43.2302], area: Maracanã, kind: landmark, minutes: 75, hours: "09:00-16:00", indoor: false, kids: true, note: "Tour the dressing rooms and pitch side; hours shorten on match days." }
  - { name: Parque Lage, wiki: Parque Lage, at: [-22.96, -43.2115], area: Jardim Botânico, kind: park, minutes: 55, hours: "09:00-17:00", fee: 0, indoor: false, kids: true, note: "Forest paths and grottoes around a mansion below Corcovado." }
  - { name: Royal Portuguese Reading Room, wiki: Royal Portuguese Cabinet of Reading, at: [-22.9053, -43.1822], area: Centro, kind: landmark, minutes: 25, hours: "10:00-17:00", closed: [sat, sun], fee: 0, indoor: true, kids: false, note: "Three tiers of carved shelves beneath a stained-glass skylight." }
  - { name: São Bento Monastery, at: [-22.897, -43.178], area: Centro, kind: worship, minutes: 35, hours: "07:00-17:00", fee: 0, indoor: true, kids: false, note: "A plain front hides a gilded nave; Gregorian chant on Sunday morning." }
  - { name: Metropolitan Cathedral, wiki: Rio de Janeiro Cathedral, at: [-22.9108, -43.1806], area: Centro, kind: worship, minutes: 25, hours: "08:00-17:00", fee: 0, indoor: true, kids: false, note: "A concrete cone lit by four floor-to-roof windows." }
  - { name: Fort Copacabana, wiki: Fort Copacabana, at: [-22.9863, -43.1875], area: Copacabana, kind: castle, minutes: 60, hours: "10:00-19:00", closed: [mon], indoor: false, kids: true, note: "Big guns and café tables with a view of the whole beach." }
  - { name: Valongo Wharf, wiki: Valongo Wharf, at: [-22.897, -43.1874], area: Centro, kind: ruins, minutes: 30, fee: 0, indoor: false, kids: false, note: "The quay where hundreds of thousands of enslaved Africans were landed." }
  - { name: Rodrigo de Freitas Lagoon, wiki: Rodrigo de Freitas Lagoon, at: [-22.972, -43.211], area: Ipanema, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, note: "A level 7.5 km cycle loop with kiosks and pedal boats." }
foodAreas:
  - { name: Ipanema, at: [-22.984, -43.204], note: "Juice bars, grills and pay-by-weight buffets." }
  - { name: Copacabana, at: [-22.97, -43.186], note: "Corner bars with cod fritters and cold draught beer." }
  - { name: Botafogo, at: [-22.953, -43.187], note: "Young chefs and pavement bars near Sugarloaf." }
  - { name: Santa Teresa, at: [-22.9215, -43.1865], note: "Feijoada and moqueca near Largo dos Guimarães." }
  - { name: Centro, at: [-22.903, -43.176], only: lunch, note: "Old cafés and weekday lunches around Rua do Ouvidor." }
  - { name: Jardim Botânico, at: [-22.965, -43.22], note: "Bakeries and bistros by the gardens." }
dayTrips:
  - { name: Petrópolis, wiki: Petrópolis, at: [-22.508, -43.176], mode: bus, travelMinutes: 90, minutes: 300, fare: 90, fee: 0, closed: [mon], note: "The emperor's summer palace and crown, in cool hills." }
  - { name: Niterói, wiki: Niterói Contemporary Art Museum, at: [-22.9078, -43.1259], mode: ferry, travelMinutes: 50, minutes: 210, fare: 20, fee: 20, closed: [mon], note: "Cross the bay to Niemeyer's saucer-shaped museum and the view back." }
  - { name: Prainha and Grumari, wiki: Grumari, at: [-23.048, -43.523], mode: car, travelMinutes: 70, minutes: 270, fare: 150, fee: 0, closed: [], note: "Undeveloped surf beaches under forested hills." }
tips:
  - "Take only a little cash to the beach, and keep your phone out of sight in the street."
  - "Save Corcovado and Sugarloaf for clear days, checking the summit from below first."
  - "The metro is the quickest way from the beaches to Centro, and app cars are best at night."
  - "Visit Centro on a weekday, since it empties on Sundays."
  - "Check the amount on a vendor's card machine before you tap."
  - "Red flags mark rip currents, which are common on the ocean beaches."
