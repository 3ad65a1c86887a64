name: Singapore
country: SG
center: [1.2903, 103.852]
timeZone: Asia/Singapore
currency: SGD
airports: [SIN]
getAround: transit
base: { name: City Hall, at: [1.2931, 103.852] }
costs: { lunch: 12, dinner: 35, transitRide: 1.8, taxiKm: 1.1, room: 240 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Gardens by the Bay, wiki: Gardens by the Bay, at: [1.2816, 103.8636], area: Marina Bay, kind: garden, minutes: 90, hours: "05:00-23:59", fee: 0, indoor: false, kids: true, best: evening, note: "The outdoor gardens are free, and the Supertrees light up at 19:45 and 20:45." }
  - { name: Cloud Forest and Flower Dome, at: [1.284, 103.8655], area: Marina Bay, kind: garden, minutes: 120, hours: "09:00-21:00", fee: 46, indoor: true, kids: true, note: "Two cooled glasshouses, one with a waterfall and a walkway down a planted mountain." }
  - { name: Singapore Botanic Gardens, wiki: Singapore Botanic Gardens, at: [1.3138, 103.8159], area: Tanglin, kind: garden, minutes: 100, hours: "05:00-23:59", fee: 0, indoor: false, kids: true, best: morning, note: "Lakes, heritage trees and a patch of rainforest that predates the city." }
  - { name: Marina Bay Sands SkyPark, wiki: Marina Bay Sands, at: [1.2847, 103.861], area: Marina Bay, kind: viewpoint, minutes: 60, hours: "11:00-21:00", indoor: false, kids: false, best: sunset, note: "An open deck on the 56th floor; the pool is only for hotel guests." }
  - { name: Merlion Park, wiki: Merlion, at: [1.2868, 103.8545], area: Civic District, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "The spouting lion-fish, with a jetty that looks across the whole bay." }
  - { name: Singapore Zoo, wiki: Singapore Zoo, at: [1.4043, 103.793], area: Mandai, kind: zoo, minutes: 220, hours: "08:30-18:00", fee: 49, indoor: false, kids: true, best: morning, note: "Orangutans overhead and moated enclosures in rainforest." }
  - { name: Buddha Tooth Relic Temple, wiki: Buddha Tooth Relic Temple and Museum, at: [1.2815, 103.8443], area: Chinatown, kind: worship, minutes: 45, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "Go up to the gold relic stupa and the prayer wheel in the roof garden." }
  - { name: National Gallery Singapore, wiki: National Gallery Singapore, at: [1.2903, 103.8516], area: Civic District, kind: gallery, minutes: 130, hours: "10:00-19:00", fee: 20, indoor: true, kids: true, note: "Southeast Asian art in the former Supreme Court and City Hall." }
  - { name: Chinatown, wiki: "Chinatown, Singapore", at: [1.2835, 103.8443], area: Chinatown, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Shophouses, medicine halls and murals from Pagoda Street to Ann Siang Hill." }
  - { name: Little India, wiki: "Little India, Singapore", at: [1.3066, 103.8518], area: Little India, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Garland stalls, goldsmiths and the painted Tan Teng Niah house." }
  - { name: Sultan Mosque, wiki: Sultan Mosque, at: [1.3022, 103.859], area: Kampong Glam, kind: worship, minutes: 30, hours: "10:00-16:00", closed: [fri], fee: 0, indoor: true, kids: false, note: "A golden dome over the Malay quarter; visits pause from noon to two." }
  - { name: Jewel Changi Airport, wiki: Jewel Changi Airport, at: [1.3602, 103.9898], area: Changi, kind: landmark, minutes: 90, hours: "11:00-22:00", fee: 0, indoor: true, kids: true, note: "A 40 m indoor waterfall in terraced forest, open without a boarding pass." }
  - { name: Night Safari, wiki: "Night Safari, Singapore", at: [1.4022, 103.7881], area: Mandai, kind: zoo, minutes: 170, hours: "19:15-23:59", indoor: false, kids: true, best: evening, note: "A tram ride and walking trails among animals that wake after dark." }
  - { name: Asian Civilisations Museum, wiki: Asian Civilisations Museum, at: [1.2875, 103.8514], area: Civic District, kind: museum, minutes: 100, hours: "10:00-19:00", fee: 25, indoor: true, kids: false, note: "Asia's trade and faiths, starting with the cargo of a ninth-century shipwreck." }
  - { name: National Museum of Singapore, wiki: National Museum of Singapore, at: [1.2967, 103.8486], area: Fort Canning, kind: museum, minutes: 100, hours: "10:00-19:00", indoor: true, kids: true, note: "The island's story from port to republic; galleries are being renewed in stages." }
  - { name: National Orchid Garden, wiki: National Orchid Garden, at: [1.3116, 103.8148], area: Tanglin, kind: garden, minutes: 60, hours: "08:30-19:00", fee: 15, indoor: false, kids: false, note: "Hybrids named for state guests and a cool house of mountain orchids." }
  - { name: Universal Studios Singapore, wiki: Universal Studios Singapore, at: [1.254, 103.8238], area: Sentosa, kind: amusement, minutes: 390, hours: "10:00-17:00", indoor: false, kids: true, note: "Film-themed rides around a compact lagoon; weekdays have shorter queues." }
  - { name: Haji Lane, wiki: Haji Lane, at: [1.3008, 103.8591], area: Kampong Glam, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, note: "Murals and small boutiques, one block from Arab Street's fabric shops." }
  - { name: Clarke Quay, wiki: Clarke Quay, at: [1.2906, 103.8465], area: Fort Canning, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: evening, note: "Painted warehouses where bumboats leave for river cruises to the bay." }
  - { name: ArtScience Museum, wiki: ArtScience Museum, at: [1.2863, 103.8593], area: Marina Bay, kind: museum, minutes: 100, hours: "10:00-19:00", indoor: true, kids: true, note: "Interactive digital art and visiting shows in a lotus-shaped building." }
  - { name: Fort Canning Park, wiki: Fort Canning Hill, at: [1.2944, 103.847], area: Fort Canning, kind: park, minutes: 60, fee: 0, indoor: false, kids: true, note: "A hill with a spice garden, a fort gate and a sunken spiral stair." }
  - { name: Sri Mariamman Temple, wiki: "Sri Mariamman Temple, Singapore", at: [1.2827, 103.8452], area: Chinatown, kind: worship, minutes: 20, fee: 0, indoor: false, kids: false, note: "The city's oldest Hindu temple, founded in 1827; it shuts in the afternoon." }
  - { name: Thian Hock Keng, wiki: Thian Hock Keng, at: [1.281, 103.8476], area: Chinatown, kind: worship, minutes: 25, hours: "07:30-17:00", fee: 0, indoor: false, kids: false, note: "A Hokkien temple to the sea goddess, on what was once the shoreline." }
  - { name: Singapore Oceanarium, wiki: S.E.A. Aquarium, at: [1.2584, 103.8205], area: Sentosa, kind: aquarium, minutes: 150, hours: "10:00-19:00", indoor: true, kids: true, note: "Manta rays behind a 36 m window and halls of jellyfish." }
  - { name: Joo Chiat and Katong, wiki: Joo Chiat, at: [1.3107, 103.902], area: Katong, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: false, note: "Pastel Peranakan houses on Koon Seng Road, among laksa and cake shops." }
  - { name: Henderson Waves, wiki: Henderson Waves, at: [1.2761, 103.8154], area: Southern Ridges, kind: viewpoint, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "A timber footbridge 36 m up, on the ridge walk from Mount Faber." }
  - { name: Peranakan Museum, wiki: Peranakan Museum, at: [1.2943, 103.849], area: Fort Canning, kind: museum, minutes: 70, hours: "10:00-19:00", indoor: true, kids: false, note: "Beadwork, porcelain and family portraits of the Straits communities." }
  - { name: Bird Paradise, wiki: Bird Paradise, at: [1.4065, 103.7815], area: Mandai, kind: zoo, minutes: 180, hours: "09:00-18:00", fee: 49, indoor: false, kids: true, note: "Walk-through aviaries arranged by habitat and an indoor penguin cove." }
  - { name: Palawan Beach, at: [1.2484, 103.8225], area: Sentosa, kind: beach, minutes: 100, fee: 0, indoor: false, kids: true, note: "A sheltered lagoon with a rope bridge to lookout towers on an islet." }
  - { name: Orchard Road, wiki: Orchard Road, at: [1.304, 103.832], area: Orchard, kind: street, minutes: 80, hours: "10:00-22:00", fee: 0, indoor: false, kids: false, note: "Two kilometres of malls; step into Emerald Hill for old terrace houses." }
  - { name: Singapore Flyer, wiki: Singapore Flyer, at: [1.2894, 103.8631], area: Marina Bay, kind: viewpoint, minutes: 60, hours: "10:00-22:00", fee: 40, indoor: true, kids: true, best: sunset, note: "One turn of the 165 m wheel takes half an hour." }
  - { name: MacRitchie Reservoir, wiki: MacRitchie Reservoir, at: [1.3425, 103.8345], area: MacRitchie, kind: nature, minutes: 200, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: false, kids: false, best: morning, note: "A long forest hike to the TreeTop Walk; keep food hidden from the macaques." }
  - { name: Pulau Ubin, wiki: Pulau Ubin, at: [1.4094, 103.96], area: Changi, kind: nature, minutes: 270, fee: 0, indoor: false, kids: true, best: morning, ferry: true, note: "A bumboat from Changi Point, then a bicycle to the Chek Jawa wetlands; bring cash." }
  - { name: Sri Veeramakaliamman Temple, wiki: Sri Veeramakaliamman Temple, at: [1.3078, 103.8524], area: Little India, kind: worship, minutes: 20, fee: 0, indoor: false, kids: false, note: "A temple to Kali crowded with painted figures; it shuts from noon until late afternoon." }
  - { name: Tiong Bahru, wiki: Tiong Bahru, at: [1.285, 103.832], area: Tiong Bahru, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: morning, note: "Streamlined 1930s flats, murals and a market with hawkers upstairs." }
  - { name: Raffles Hotel, wiki: Raffles Hotel, at: [1.2947, 103.8546], area: Civic District, kind: landmark, minutes: 35, fee: 0, indoor: false, kids: false, note: "The arcade and courtyards are open to all; the Long Bar mixes the Singapore Sling." }
  - { name: Helix Bridge, wiki: Helix Bridge, at: [1.2876, 103.8605], area: Marina Bay, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, best: evening, note: "A twisting steel footbridge with viewing pods over the bay." }
  - { name: Fort Siloso, wiki: Fort Siloso, at: [1.259, 103.8088], area: Sentosa, kind: castle, minutes: 75, hours: "10:00-17:30", fee: 0, indoor: false, kids: true, note: "Coastal guns and tunnels from the war, reached by a treetop skywalk." }
  - { name: Indian Heritage Centre, wiki: Indian Heritage Centre, at: [1.3057, 103.8522], area: Little India, kind: museum, minutes: 55, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Jewellery, carved doors and the stories of South Asian settlers." }
  - { name: Changi Chapel and Museum, wiki: Changi Chapel and Museum, at: [1.3622, 103.974], area: Changi, kind: museum, minutes: 60, hours: "09:30-17:30", closed: [mon], indoor: true, kids: false, note: "Diaries and handmade objects of those imprisoned from 1942 to 1945." }
  - { name: East Coast Park, wiki: East Coast Park, at: [1.304, 103.9264], area: Katong, kind: park, minutes: 90, fee: 0, indoor: false, kids: true, note: "Hire a bicycle and follow the shore past the anchored ships." }
  - { name: Sungei Buloh Wetland Reserve, wiki: Sungei Buloh Wetland Reserve, at: [1.4467, 103.73], area: Kranji, kind: nature, minutes: 130, hours: "07:00-19:00", fee: 0, indoor: false, kids: true, best: morning, note: "Mangrove boardwalks with mudskippers, shorebirds and wild crocodiles." }
foodAreas:
  - { name: Maxwell Food Centre, at: [1.2803, 103.8447], note: "Chicken rice, congee and oyster cakes." }
  - { name: Lau Pa Sat, at: [1.2806, 103.8504], note: "A cast-iron market whose side street fills with satay grills at seven." }
  - { name: Tekka Centre, at: [1.3062, 103.8506], note: "Biryani, prata and pulled tea." }
  - { name: Kampong Glam, at: [1.3015, 103.8597], note: "Nasi padang, murtabak and Turkish grills." }
  - { name: Katong, at: [1.3052, 103.905], note: "Coconut laksa and Peranakan cooking." }
  - { name: Newton Food Centre, at: [1.312, 103.8395], only: dinner, note: "Chilli crab and sambal stingray; confirm seafood prices first." }
  - { name: Tiong Bahru Market, at: [1.2849, 103.8325], only: lunch, note: "Steamed rice cakes and noodles; many stalls sell out by two." }
  - { name: Marina Bay, at: [1.2835, 103.859], note: "A mall food court and waterfront restaurants near the gardens." }
  - { name: HarbourFront, at: [1.265, 103.8205], note: "Seah Im's hawkers and VivoCity, at the gateway to Sentosa." }
  - { name: Changi Village, at: [1.3892, 103.988], note: "Nasi lemak beside the Ubin ferry." }
  - { name: Mandai Wildlife West, at: [1.4055, 103.782], note: "Casual restaurants outside the park gates." }
  - { name: Purvis Street, at: [1.2965, 103.855], note: "Hainanese coffee shops and chicken rice near City Hall." }
dayTrips:
  - { name: St John's and Lazarus Islands, wiki: Saint John's Island, at: [1.22, 103.848], mode: ferry, travelMinutes: 40, minutes: 240, fare: 15, fee: 0, closed: [], note: "Two islands joined by a causeway, with a quiet beach; bring food and water." }
  - { name: Johor Bahru, wiki: Johor Bahru, at: [1.457, 103.764], mode: bus, travelMinutes: 90, minutes: 300, fare: 10, fee: 0, closed: [], note: "Malaysian coffee shops and temples; take your passport and avoid weekends." }
  - { name: Legoland Malaysia, wiki: Legoland Malaysia Resort, at: [1.427, 103.63], mode: bus, travelMinutes: 100, minutes: 360, fare: 30, closed: [], note: "Rides for under-twelves across the border; take passports and check open days." }
tips:
  - "Tap a contactless bank card on the MRT and buses, one card per traveller."
  - "Submit the free SG Arrival Card online in the three days before you arrive."
  - "A packet of tissues on a hawker centre table means the seat is taken."
  - "Return your tray at hawker centres, as leaving it can bring a fine."
  - "Eating and drinking are banned on the MRT, and so is carrying durian."
  - "Vapes are illegal even to carry, and smoking is limited to marked areas in much of the centre."
  - "Short heavy storms come in any month, so keep an indoor sight in reserve for the afternoon."
  - "Menu prices marked ++ rise by about 20 percent with service and tax, and no tip is expected."
  - "Some hawkers take only cash or local payment apps, so carry small notes."
  - "Shops stop selling alcohol at 22:30, when drinking in public places must also stop."
