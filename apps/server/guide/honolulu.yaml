name: Honolulu
aliases: [Waikiki, Oahu]
country: US
center: [21.3069, -157.8583]
timeZone: Pacific/Honolulu
currency: USD
airports: [HNL]
getAround: transit
base: { name: Waikiki, at: [21.2793, -157.827] }
costs: { lunch: 23, dinner: 52, transitRide: 3, taxiKm: 2.7, room: 300 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Pearl Harbor National Memorial, wiki: Pearl Harbor National Memorial, at: [21.3675, -157.9388], area: Pearl Harbor, kind: museum, minutes: 165, hours: "07:00-17:00", fee: 1, indoor: false, kids: false, best: morning, note: "Reserve the Navy boat to the USS Arizona; bags are not allowed in." }
  - { name: Waikiki Beach, wiki: Waikiki, at: [21.276, -157.8265], area: Waikiki, kind: beach, minutes: 135, fee: 0, indoor: false, kids: true, note: "Long, gentle waves for surf lessons and outrigger canoe rides." }
  - { name: Diamond Head, wiki: "Diamond Head, Hawaii", at: [21.2635, -157.806], area: Diamond Head, kind: nature, minutes: 120, hours: "06:00-16:00", fee: 5, indoor: false, kids: true, best: morning, note: "Stairs and a tunnel lead to the crater rim; visitors must reserve." }
  - { name: Hanauma Bay, wiki: Hanauma Bay, at: [21.2705, -157.695], area: East Oahu, kind: beach, minutes: 210, hours: "07:00-15:00", closed: [mon, tue], fee: 25, indoor: false, kids: true, best: morning, note: "Reef snorkelling in a flooded crater; slots open two days ahead, last entry 13:30." }
  - { name: Iolani Palace, wiki: ʻIolani Palace, at: [21.3067, -157.8588], area: Downtown, kind: palace, minutes: 80, hours: "09:00-16:00", closed: [sun, mon], indoor: true, kids: false, note: "The Hawaiian monarchs' home, where Queen Liliuokalani was later imprisoned." }
  - { name: Bishop Museum, wiki: Bishop Museum, at: [21.333, -157.8706], area: Kalihi, kind: museum, minutes: 135, hours: "09:00-17:00", indoor: true, kids: true, note: "Feather cloaks and carved gods in the three-storey Hawaiian Hall." }
  - { name: Battleship Missouri, wiki: "USS Missouri (BB-63)", at: [21.3621, -157.9534], area: Pearl Harbor, kind: museum, minutes: 135, hours: "08:00-16:00", indoor: false, kids: true, note: "The deck where Japan surrendered; a shuttle runs from the visitor centre." }
  - { name: Manoa Falls, wiki: Manoa Falls, at: [21.3422, -157.799], area: Manoa, kind: nature, minutes: 105, fee: 0, indoor: false, kids: true, best: morning, note: "A muddy rainforest walk to a 45 m fall; do not enter the water." }
  - { name: Nuuanu Pali Lookout, wiki: Nuʻuanu Pali, at: [21.367, -157.7931], area: Nuuanu, kind: viewpoint, minutes: 25, hours: "06:00-18:00", indoor: false, kids: true, note: "A windy cliff above the east coast, where Kamehameha won Oahu." }
  - { name: Kailua Beach, at: [21.3975, -157.727], area: Windward Coast, kind: beach, minutes: 150, fee: 0, indoor: false, kids: true, note: "Fine sand, shade trees and kayak water, with Lanikai just round the point." }
  - { name: Makapuu Lighthouse Trail, wiki: Makapuu Point Light, at: [21.31, -157.65], area: East Oahu, kind: nature, minutes: 90, hours: "07:00-18:30", fee: 0, indoor: false, kids: true, best: morning, note: "A paved, shadeless climb; look for humpbacks from December to April." }
  - { name: Honolulu Museum of Art, wiki: Honolulu Museum of Art, at: [21.304, -157.8485], area: Downtown, kind: gallery, minutes: 90, hours: "10:00-18:00", closed: [mon, tue], fee: 25, indoor: true, kids: false, note: "Japanese prints and Hawaiian art around open courtyards." }
  - { name: Chinatown, wiki: "Chinatown, Honolulu", at: [21.3125, -157.8625], area: Downtown, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: morning, note: "Lei makers and produce markets, liveliest before noon." }
  - { name: Ala Moana Beach Park, wiki: Ala Moana Beach Park, at: [21.2895, -157.848], area: Ala Moana, kind: beach, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "Flat water behind a reef, with sunset from Magic Island." }
  - { name: Tantalus Lookout, at: [21.3135, -157.8228], area: Manoa, kind: viewpoint, minutes: 30, hours: "07:00-18:30", fee: 0, indoor: false, kids: false, best: sunset, note: "A hairpin drive to a view from Diamond Head to Pearl Harbor." }
  - { name: Waikiki Aquarium, wiki: Waikiki Aquarium, at: [21.2659, -157.822], area: Waikiki, kind: aquarium, minutes: 60, hours: "09:00-16:30", indoor: true, kids: true, note: "A small aquarium of living coral and Hawaiian reef fish." }
foodAreas:
  - { name: Waikiki, at: [21.2795, -157.827], note: "Udon queues, food halls and beach bars." }
  - { name: Kapahulu, at: [21.281, -157.8145], note: "Poke, laulau and hot malasadas." }
  - { name: Chinatown, at: [21.312, -157.862], note: "Noodles by day and small bistros by night." }
  - { name: Kakaako, at: [21.2975, -157.86], note: "Breweries and cafés among murals." }
  - { name: Kailua, at: [21.3935, -157.742], note: "Pancakes, plate lunches and shave ice." }
  - { name: Aiea, at: [21.383, -157.943], note: "Saimin and plate lunches near Pearl Harbor." }
  - { name: Hawaii Kai, at: [21.277, -157.705], note: "Marina-side cafés close to Hanauma Bay." }
dayTrips:
  - { name: North Shore, wiki: "Haleiwa, Hawaii", at: [21.59, -158.103], mode: car, travelMinutes: 65, minutes: 330, fare: 25, fee: 0, closed: [], note: "Haleiwa, Waimea Bay and Pipeline; huge surf in winter, swimming in summer." }
  - { name: Kualoa Ranch, wiki: Kualoa Ranch, at: [21.521, -157.8373], mode: car, travelMinutes: 50, minutes: 240, fare: 18, fee: 60, closed: [], note: "Booked tours of the valley seen in Jurassic Park." }
  - { name: Polynesian Cultural Center, wiki: Polynesian Cultural Center, at: [21.639, -157.92], mode: car, travelMinutes: 75, minutes: 330, fare: 25, fee: 95, closed: [wed, sun], note: "Six island villages with crafts, canoes and dance." }
tips:
  - "Diamond Head, Hanauma Bay and the USS Arizona each need their own online reservation."
  - "Use mineral sunscreen and never stand on coral."
  - "Keep at least three metres from turtles and fifteen from monk seals."
  - "Hire a car only for the days you leave town, as Waikiki hotel parking is dear."
  - "A HOLO card caps the daily fare on TheBus."
  - "Swim at beaches with lifeguards, and stay off wet rock ledges."
