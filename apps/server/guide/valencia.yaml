name: Valencia
aliases: [València]
country: ES
center: [39.473, -0.376]
timeZone: Europe/Madrid
currency: EUR
airports: [VLC]
getAround: transit
base: { name: Ciutat Vella, at: [39.473, -0.3765] }
costs: { lunch: 17, dinner: 30, transitRide: 1.5, taxiKm: 1.2, room: 130 }
meals: { lunch: "14:00", dinner: "21:00" }
sights:
  - { name: City of Arts and Sciences, wiki: City of Arts and Sciences, at: [39.4548, -0.351], area: City of Arts, kind: landmark, minutes: 60, fee: 0, indoor: false, kids: true, note: "Walk the pools between Calatrava's white shells and ribs." }
  - { name: Valencia Cathedral, wiki: Valencia Cathedral, at: [39.4756, -0.375], area: Ciutat Vella, kind: worship, minutes: 70, hours: "14:00-17:30", fee: 10, indoor: true, kids: false, note: "Two Goyas and a cup held to be the Grail; the Micalet tower is extra." }
  - { name: Silk Exchange, wiki: Llotja de la Seda, at: [39.4744, -0.3784], area: Ciutat Vella, kind: landmark, minutes: 40, hours: "10:00-14:00", fee: 2, indoor: true, kids: false, note: "Twisted Gothic columns rise like palms in the trading hall." }
  - { name: Central Market, wiki: "Mercado Central, Valencia", at: [39.4735, -0.379], area: Ciutat Vella, kind: market, minutes: 45, hours: "07:30-15:00", closed: [sun], fee: 0, indoor: true, kids: true, best: morning, note: "Ham, oranges and horchata under tiled Art Nouveau domes." }
  - { name: Oceanogràfic, wiki: L'Oceanogràfic, at: [39.4528, -0.3475], area: City of Arts, kind: aquarium, minutes: 210, hours: "10:00-18:00", fee: 38, indoor: false, kids: true, note: "Belugas, shark tunnels and a spherical aviary." }
  - { name: Turia Garden, at: [39.4625, -0.3595], area: City of Arts, kind: park, minutes: 70, fee: 0, indoor: false, kids: true, note: "Cycle the old riverbed to the giant Gulliver playground." }
  - { name: San Nicolás Church, at: [39.4762, -0.3789], area: El Carmen, kind: worship, minutes: 40, hours: "13:00-19:00", closed: [mon], indoor: true, kids: false, note: "Baroque frescoes cover the whole Gothic vault." }
  - { name: Serranos Towers, wiki: Torres de Serranos, at: [39.4792, -0.376], area: El Carmen, kind: viewpoint, minutes: 30, hours: "10:00-14:00", fee: 2, indoor: false, kids: true, note: "Climb the 14th-century city gate for a rooftop view." }
  - { name: El Carmen, at: [39.4785, -0.3795], area: El Carmen, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Murals and fragments of the Moorish wall in the oldest lanes." }
  - { name: Malvarrosa Beach, at: [39.4765, -0.3235], area: Cabanyal, kind: beach, minutes: 120, fee: 0, indoor: false, kids: true, note: "Wide, shallow sand backed by paella restaurants." }
  - { name: Plaza de la Virgen, at: [39.4764, -0.3753], area: Ciutat Vella, kind: square, minutes: 20, fee: 0, indoor: false, kids: false, note: "The irrigation court meets at the cathedral door on Thursday at noon." }
  - { name: Ceramics Museum, wiki: González Martí National Museum of Ceramics and Decorative Arts, at: [39.4727, -0.3747], area: Ciutat Vella, kind: museum, minutes: 55, hours: "10:00-14:00", closed: [mon], fee: 3, indoor: true, kids: false, note: "An alabaster doorway opens onto ballrooms and a tiled kitchen." }
  - { name: Museum of Fine Arts, wiki: Museu de Belles Arts de València, at: [39.4793, -0.371], area: El Carmen, kind: gallery, minutes: 80, hours: "10:00-20:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Sorolla, gold altarpieces and a Velázquez self-portrait." }
  - { name: Bioparc, wiki: Bioparc Valencia, at: [39.478, -0.4075], area: Campanar, kind: zoo, minutes: 200, hours: "10:00-18:00", indoor: false, kids: true, note: "African habitats with hidden barriers and free-roaming lemurs." }
  - { name: Science Museum, wiki: Museu de les Ciències Príncipe Felipe, at: [39.456, -0.352], area: City of Arts, kind: museum, minutes: 110, hours: "10:00-18:00", indoor: true, kids: true, note: "Hands-on exhibits and a long Foucault pendulum." }
  - { name: Fallas Museum, wiki: Museu Faller, at: [39.4585, -0.359], area: City of Arts, kind: museum, minutes: 45, hours: "10:00-14:00", closed: [mon], fee: 2, indoor: true, kids: true, note: "The festival figures spared from the flames each year since 1934." }
foodAreas:
  - { name: El Carmen, at: [39.477, -0.38], note: "Tapas on small squares." }
  - { name: Ruzafa, at: [39.462, -0.373], note: "Inventive small restaurants around the market." }
  - { name: El Cabanyal, at: [39.468, -0.328], note: "Seafood bodegas and rice near the beach." }
  - { name: the Central Market area, at: [39.4735, -0.378], note: "Mid-morning sandwiches and set lunches." }
  - { name: Cánovas, at: [39.467, -0.365], note: "Rice houses near the Colón market." }
dayTrips:
  - { name: Albufera, wiki: Albufera de València, at: [39.333, -0.333], mode: bus, travelMinutes: 45, minutes: 240, fare: 4, fee: 6, closed: [], note: "A lagoon boat ride and paella among the rice fields at El Palmar." }
  - { name: Xàtiva, wiki: Xàtiva, at: [38.988, -0.52], mode: rail, travelMinutes: 55, minutes: 270, fare: 9, closed: [mon], note: "A long ridge-top castle above the Borgias' home town." }
  - { name: Sagunto, wiki: Sagunto, at: [39.6764, -0.2733], mode: rail, travelMinutes: 35, minutes: 210, fare: 8, fee: 0, closed: [mon], note: "Roman theatre and a kilometre of fortress walls." }
tips:
  - "Paella is a lunch dish, usually made for at least two."
  - "Fallas fills the city with fireworks and closures from 15 to 19 March."
  - "The city is flat and the Turia park links most sights by bike."
  - "Metro lines 3 and 5 reach the airport."
  - "Municipal monuments are free on Sunday but close at 14:00."
  - "Try horchata with fartons for an afternoon break."
