name: Pattaya
country: TH
center: [12.9276, 100.8771]
timeZone: Asia/Bangkok
currency: THB
airports: [BKK, UTP]
getAround: taxi
base: { name: Central Pattaya, at: [12.935, 100.884] }
costs: { lunch: 170, dinner: 480, transitRide: 15, taxiKm: 18, room: 1900 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Sanctuary of Truth, wiki: Sanctuary of Truth, at: [12.9728, 100.8891], area: Naklua, kind: landmark, minutes: 110, hours: "08:00-17:00", fee: 500, indoor: false, kids: true, note: "A 105 m hall of carved wood, still being worked on; visits are guided." }
  - { name: Koh Larn, wiki: Ko Lan, at: [12.9159, 100.7774], area: Koh Larn, kind: beach, minutes: 330, fee: 0, indoor: false, kids: true, best: morning, ferry: true, note: "Clearer water than the mainland, 45 minutes by ferry from Bali Hai pier." }
  - { name: Nong Nooch Garden, wiki: Nong Nooch Tropical Garden, at: [12.7647, 100.9357], area: Na Jomtien, kind: garden, minutes: 190, hours: "08:00-18:00", indoor: false, kids: true, note: "Skywalks over topiary, cycads and hundreds of model dinosaurs." }
  - { name: Big Buddha, at: [12.9143, 100.8686], area: Pratumnak, kind: worship, minutes: 35, hours: "07:00-19:00", fee: 0, indoor: false, kids: true, note: "An 18 m gold Buddha at the top of a serpent staircase." }
  - { name: Pattaya Viewpoint, at: [12.9218, 100.8662], area: Pratumnak, kind: viewpoint, minutes: 30, hours: "07:30-21:00", fee: 0, indoor: false, kids: false, best: sunset, note: "The full curve of the bay from Pratumnak Hill." }
  - { name: Jomtien Beach, wiki: Jomtien Beach, at: [12.89, 100.873], area: Jomtien, kind: beach, minutes: 140, fee: 0, indoor: false, kids: true, note: "A long, quieter strand with deckchairs and windsurfing." }
  - { name: Pattaya Floating Market, at: [12.868, 100.9045], area: Jomtien, kind: market, minutes: 80, hours: "09:00-19:00", indoor: false, kids: true, note: "A purpose-built market on stilts with snacks from four regions." }
  - { name: Walking Street, wiki: "Walking Street, Pattaya", at: [12.9258, 100.8715], area: South Pattaya, kind: street, minutes: 50, hours: "19:00-23:59", fee: 0, indoor: false, kids: false, best: evening, note: "Neon, live bands and go-go bars; not for children." }
  - { name: Khao Chi Chan, at: [12.7645, 100.956], area: Na Jomtien, kind: landmark, minutes: 30, hours: "08:00-17:00", fee: 0, indoor: false, kids: true, note: "A 109 m Buddha outlined in gold on a quarried cliff." }
  - { name: Pattaya Beach, at: [12.937, 100.882], area: Central Pattaya, kind: beach, minutes: 60, fee: 0, indoor: false, kids: false, best: sunset, note: "The town promenade, better for an evening walk than a swim." }
  - { name: Tiffany's Show, at: [12.9488, 100.8885], area: North Pattaya, kind: theatre, minutes: 80, hours: "18:00-22:00", indoor: true, kids: false, best: evening, note: "A long-running transgender cabaret with big sets and costumes." }
  - { name: Ramayana Water Park, wiki: Ramayana Water Park, at: [12.751, 100.962], area: Na Jomtien, kind: amusement, minutes: 300, hours: "11:00-18:00", closed: [wed], indoor: false, kids: true, note: "Slides, a wave pool and a long lazy river." }
  - { name: Wat Yansangwararam, wiki: Wat Yansangwararam, at: [12.789, 100.959], area: Na Jomtien, kind: worship, minutes: 55, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "A royal temple with pavilions in several Asian styles around a lake." }
  - { name: Thepprasit Night Market, at: [12.9085, 100.893], area: Jomtien, kind: market, minutes: 70, hours: "17:00-22:00", fee: 0, indoor: false, kids: true, best: evening, note: "Grilled seafood and cheap clothes, fullest at weekends." }
  - { name: Art in Paradise, at: [12.948, 100.8897], area: North Pattaya, kind: gallery, minutes: 75, hours: "10:00-20:00", indoor: true, kids: true, note: "Trick paintings made for posing in, useful on a wet day." }
  - { name: Lan Pho Market, at: [12.9775, 100.907], area: Naklua, kind: market, minutes: 50, hours: "07:00-18:00", fee: 0, indoor: false, kids: false, note: "Pick crab and prawns and have them grilled to eat in the seaside park." }
  - { name: Underwater World, at: [12.8968, 100.896], area: Jomtien, kind: aquarium, minutes: 70, hours: "09:00-17:30", indoor: true, kids: true, note: "A 100 m tunnel under rays, sharks and river giants." }
foodAreas:
  - { name: Naklua, at: [12.976, 100.906], note: "Seafood in the old fishing quarter." }
  - { name: Central Pattaya, at: [12.9345, 100.8835], note: "Mall food courts and Soi Buakhao's cheap kitchens." }
  - { name: Jomtien Night Market, at: [12.8875, 100.8755], only: dinner, note: "Grills and fruit shakes across from the beach." }
  - { name: Pratumnak, at: [12.915, 100.862], note: "Hillside restaurants facing the sunset." }
  - { name: Bang Saray, at: [12.768, 100.9], note: "Crab and squid on fishing piers." }
  - { name: North Pattaya, at: [12.95, 100.8895], note: "Terminal 21's food court and Isan grills." }
dayTrips:
  - { name: Khao Kheow Open Zoo, wiki: Khao Kheow Open Zoo, at: [13.215, 101.056], mode: car, travelMinutes: 60, minutes: 240, fare: 900, fee: 350, closed: [], note: "A hillside zoo toured by golf cart, known for its pygmy hippos." }
  - { name: Ko Sichang, wiki: Ko Sichang district, at: [13.153, 100.81], mode: ferry, travelMinutes: 110, minutes: 240, fare: 300, fee: 0, closed: [], note: "A royal summer garden and cave shrines, by boat from Si Racha." }
  - { name: Ko Samet, wiki: Ko Samet, at: [12.568, 101.465], mode: ferry, travelMinutes: 130, minutes: 270, fare: 900, fee: 200, closed: [], note: "White beaches in a national park, by van and boat via Ban Phe." }
tips:
  - "Blue baht buses loop along Beach and Second Roads; ring the bell and pay as you get off."
  - "Coaches from Bangkok's Suvarnabhumi Airport take about two hours."
  - "Avoid jet-ski hire, where claims for invented damage are a known trick."
  - "Families tend to prefer Jomtien or Naklua, away from the adult bar streets."
  - "Check the last Koh Larn ferry when you land, as it leaves by about six."
  - "Smoking on the main beaches is banned and fined."
