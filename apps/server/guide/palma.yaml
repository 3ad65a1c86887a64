name: Palma
aliases: [Palma de Mallorca, Mallorca, Majorca]
country: ES
center: [39.57, 2.65]
timeZone: Europe/Madrid
currency: EUR
airports: [PMI]
getAround: transit
base: { name: Old Town, at: [39.5705, 2.65] }
costs: { lunch: 19, dinner: 36, transitRide: 2, taxiKm: 1.2, room: 170 }
meals: { lunch: "14:00", dinner: "21:00" }
sights:
  - { name: Palma Cathedral, wiki: Palma Cathedral, at: [39.5675, 2.6483], area: Old Town, kind: worship, minutes: 70, hours: "10:00-14:15", closed: [sun], fee: 11, indoor: true, kids: false, best: morning, note: "Morning sun pours through the rose window onto Gaudí's canopy." }
  - { name: Bellver Castle, wiki: Bellver Castle, at: [39.5638, 2.6193], area: El Terreno, kind: castle, minutes: 80, hours: "10:00-15:00", closed: [mon], fee: 4, indoor: false, kids: true, note: "A circular Gothic castle in pinewoods above the bay." }
  - { name: Almudaina Palace, wiki: Royal Palace of La Almudaina, at: [39.5679, 2.647], area: Old Town, kind: palace, minutes: 60, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "The Moorish citadel turned royal residence, hung with tapestries." }
  - { name: Old Town courtyards, at: [39.5688, 2.6515], area: Old Town, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Peer through gates at mansion patios on the lanes behind Santa Eulàlia." }
  - { name: Miró Foundation, wiki: Fundació Pilar i Joan Miró in Mallorca, at: [39.5549, 2.6098], area: Cala Major, kind: gallery, minutes: 85, hours: "10:00-15:00", closed: [mon], indoor: true, kids: false, note: "His two studios, with canvases and wall sketches as he left them." }
  - { name: Arab Baths, at: [39.5665, 2.652], area: Old Town, kind: ruins, minutes: 20, hours: "10:00-18:00", indoor: false, kids: false, note: "A small domed steam room in a walled garden." }
  - { name: Olivar Market, at: [39.5737, 2.6538], area: Centre, kind: market, minutes: 45, hours: "07:00-14:30", closed: [sun], fee: 0, indoor: true, kids: true, best: morning, note: "Sobrassada stalls and fish counters that cook what you buy." }
  - { name: Es Baluard, wiki: Es Baluard, at: [39.5703, 2.641], area: La Llotja, kind: gallery, minutes: 70, hours: "10:00-15:00", closed: [mon], indoor: true, kids: false, note: "Modern art set into a bastion, with rampart terraces." }
  - { name: La Llotja, wiki: Llotja de Palma, at: [39.5683, 2.6443], area: La Llotja, kind: landmark, minutes: 20, fee: 0, indoor: true, kids: false, note: "Six spiral columns hold up the sea merchants' hall; hours vary." }
  - { name: Passeig des Born, at: [39.5703, 2.6468], area: La Llotja, kind: street, minutes: 25, fee: 0, indoor: false, kids: false, note: "Plane-shaded promenade guarded by stone sphinxes." }
  - { name: Sant Francesc, at: [39.569, 2.653], area: Old Town, kind: worship, minutes: 35, closed: [sun], indoor: true, kids: false, note: "A slender Gothic cloister and the tomb of Ramon Llull." }
  - { name: Santa Catalina, at: [39.5712, 2.6378], area: Santa Catalina, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Former fishermen's streets with windmills and a food market." }
  - { name: Illetes Beach, at: [39.537, 2.5915], area: Cala Major, kind: beach, minutes: 170, fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9, 10], note: "Clear, sheltered coves at the end of a city bus line." }
  - { name: Portixol, at: [39.5605, 2.67], area: Portixol, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: true, best: sunset, note: "Follow the seafront cycle path to a small fishing harbour." }
  - { name: Palma Aquarium, wiki: Palma Aquarium, at: [39.5312, 2.7295], area: Platja de Palma, kind: aquarium, minutes: 150, hours: "10:00-15:30", indoor: true, kids: true, note: "A deep shark tank, live corals and a jungle garden." }
  - { name: Juan March Museum, at: [39.5723, 2.652], area: Centre, kind: gallery, minutes: 45, hours: "10:30-14:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Picasso prints, Dalí and Spanish abstraction in a town mansion." }
foodAreas:
  - { name: Santa Catalina, at: [39.5712, 2.6378], note: "Market bars and kitchens from everywhere." }
  - { name: La Llotja, at: [39.569, 2.6445], note: "Tapas in narrow lanes." }
  - { name: Sa Gerreria, at: [39.571, 2.654], note: "Pintxos and bread with oil and tomato." }
  - { name: Portixol, at: [39.5605, 2.67], note: "Fish and rice by the harbour." }
  - { name: Cala Major, at: [39.553, 2.608], note: "Beach terraces below the Miró studios." }
dayTrips:
  - { name: Sóller, wiki: Sóller, at: [39.766, 2.715], mode: rail, travelMinutes: 60, minutes: 300, fare: 32, fee: 0, closed: [], note: "A wooden train crosses the mountains to orange groves; it pauses in midwinter." }
  - { name: Valldemossa, wiki: Valldemossa, at: [39.711, 2.6225], mode: bus, travelMinutes: 35, minutes: 210, fare: 6, fee: 12, closed: [sun], note: "Stone village with the monastery where Chopin wintered." }
  - { name: Alcúdia, wiki: Alcúdia, at: [39.8525, 3.1192], mode: bus, travelMinutes: 65, minutes: 330, fare: 10, fee: 0, closed: [], note: "Walkable walls, Roman remains and a long shallow beach." }
  - { name: Caves of Drach, wiki: Caves of Drach, at: [39.5358, 3.3303], mode: bus, travelMinutes: 80, minutes: 180, fare: 14, fee: 18, closed: [], note: "Stalactite halls and a concert on an underground lake." }
tips:
  - "Bus A1 links the airport with the centre."
  - "Island TIB buses leave from under Plaça d'Espanya and cost less if you tap a card."
  - "The old town is busiest from 10:00 to 15:00 when cruise ships are in."
  - "A nightly tourist tax is paid at the hotel."
  - "Many resort businesses shut from November to March, but Palma stays open."
  - "Cars are barred from the Formentor road on summer days; take the shuttle."
