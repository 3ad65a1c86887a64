name: Hong Kong
aliases: [HK]
country: HK
center: [22.2855, 114.1577]
timeZone: Asia/Hong_Kong
currency: HKD
airports: [HKG]
getAround: transit
base: { name: Tsim Sha Tsui, at: [22.2988, 114.1722] }
costs: { lunch: 90, dinner: 240, transitRide: 12, taxiKm: 10.5, room: 1200 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Victoria Peak, wiki: Victoria Peak, at: [22.2712, 114.15], area: The Peak, kind: viewpoint, minutes: 130, fee: 0, indoor: false, kids: true, best: sunset, note: "Ride the Peak Tram up, then follow level Lugard Road for the free harbour view." }
  - { name: Star Ferry, wiki: Star Ferry, at: [22.2937, 114.1687], area: Tsim Sha Tsui, kind: landmark, minutes: 30, hours: "07:00-23:00", fee: 5, indoor: false, kids: true, note: "Ten minutes across the harbour to Central; sit on the upper deck." }
  - { name: Avenue of Stars, wiki: "Avenue of Stars, Hong Kong", at: [22.2931, 114.1745], area: Tsim Sha Tsui, kind: street, minutes: 50, fee: 0, indoor: false, kids: true, best: evening, note: "Film stars' handprints on a promenade that faces the lit island skyline." }
  - { name: Man Mo Temple, wiki: Man Mo Temple (Hong Kong), at: [22.284, 114.1502], area: Sheung Wan, kind: worship, minutes: 25, hours: "08:00-18:00", fee: 0, indoor: true, kids: false, note: "Incense coils hang over altars to the gods of literature and war." }
  - { name: "M+", wiki: "M+", at: [22.301, 114.1597], area: West Kowloon, kind: gallery, minutes: 150, hours: "10:00-18:00", closed: [mon], fee: 190, indoor: true, kids: false, note: "Asian art, design and a whole sushi bar, with a roof garden over the harbour." }
  - { name: Chi Lin Nunnery, wiki: Chi Lin Nunnery, at: [22.3408, 114.205], area: Wong Tai Sin, kind: worship, minutes: 45, hours: "09:00-16:30", fee: 0, indoor: false, kids: false, note: "Tang-style timber halls joined without nails around lotus ponds." }
  - { name: Wong Tai Sin Temple, wiki: Wong Tai Sin Temple (Hong Kong), at: [22.3427, 114.1936], area: Wong Tai Sin, kind: worship, minutes: 50, hours: "07:30-16:30", fee: 0, indoor: false, kids: false, note: "Worshippers shake fortune sticks and take them to the soothsayers' arcade." }
  - { name: Temple Street Night Market, wiki: "Temple Street, Hong Kong", at: [22.306, 114.17], area: Yau Ma Tei, kind: market, minutes: 60, hours: "17:00-23:00", fee: 0, indoor: false, kids: false, best: evening, note: "Snack stalls, trinkets and fortune tellers, with claypot rice nearby." }
  - { name: Tai Kwun, wiki: Tai Kwun, at: [22.2814, 114.1541], area: Central, kind: museum, minutes: 80, hours: "11:00-19:00", fee: 0, indoor: true, kids: true, note: "The old police station and prison, with cells to enter and an art gallery." }
  - { name: Hong Kong Palace Museum, wiki: Hong Kong Palace Museum, at: [22.3017, 114.1553], area: West Kowloon, kind: museum, minutes: 130, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "Ceramics, robes and paintings on loan from Beijing's Forbidden City." }
  - { name: Nan Lian Garden, wiki: Nan Lian Garden, at: [22.3392, 114.2045], area: Wong Tai Sin, kind: garden, minutes: 45, hours: "07:00-21:00", fee: 0, indoor: false, kids: false, note: "A one-way path past clipped pines, rocks and a gold pavilion." }
  - { name: Mid-Levels Escalator, wiki: "Central–Mid-Levels escalator", at: [22.2836, 114.1548], area: Central, kind: street, minutes: 35, hours: "10:30-23:00", fee: 0, indoor: false, kids: true, note: "800 m of covered escalators through SoHo; they run downhill before ten." }
  - { name: Hong Kong Disneyland, wiki: Hong Kong Disneyland, at: [22.313, 114.0433], area: Lantau, kind: amusement, minutes: 450, hours: "10:30-20:00", indoor: false, kids: true, note: "A compact park with Frozen and Mystic Manor rides; reserve a date." }
  - { name: Dragon's Back, wiki: Dragon's Back, at: [22.236, 114.2435], area: Shek O, kind: nature, minutes: 180, fee: 0, indoor: false, kids: false, best: morning, note: "An unshaded ridge hike from To Tei Wan bus stop down to Big Wave Bay." }
  - { name: Ladies' Market, wiki: Tung Choi Street, at: [22.319, 114.1707], area: Mong Kok, kind: market, minutes: 50, hours: "12:00-22:30", fee: 0, indoor: false, kids: false, note: "A kilometre of clothes and souvenir stalls, with goldfish shops farther north." }
  - { name: Ocean Park, wiki: Ocean Park Hong Kong, at: [22.246, 114.176], area: Southside, kind: amusement, minutes: 360, hours: "10:00-18:00", indoor: false, kids: true, note: "Giant pandas, an aquarium and clifftop rides linked by cable car." }
  - { name: Hong Kong Museum of Art, wiki: Hong Kong Museum of Art, at: [22.2935, 114.172], area: Tsim Sha Tsui, kind: gallery, minutes: 90, hours: "10:00-18:00", closed: [thu], fee: 0, indoor: true, kids: false, note: "Ink painting and China-trade pictures in galleries facing the harbour." }
  - { name: Stanley, wiki: "Stanley, Hong Kong", at: [22.2188, 114.2125], area: Southside, kind: neighbourhood, minutes: 100, hours: "10:00-18:00", fee: 0, indoor: false, kids: true, note: "A covered market and seafront; sit upstairs on bus 6 for the ride." }
  - { name: Hong Kong Park, wiki: Hong Kong Park, at: [22.2774, 114.1615], area: Central, kind: park, minutes: 60, hours: "09:00-17:00", fee: 0, indoor: false, kids: true, note: "A treetop aviary and a teaware museum among the bank towers." }
  - { name: Hong Kong Museum of History, wiki: Hong Kong Museum of History, at: [22.3018, 114.1773], area: Tsim Sha Tsui, kind: museum, minutes: 100, hours: "10:00-18:00", closed: [tue], fee: 0, indoor: true, kids: true, note: "The territory's story from fishing villages to the handover." }
  - { name: Ten Thousand Buddhas Monastery, wiki: Ten Thousand Buddhas Monastery, at: [22.3875, 114.1847], area: Sha Tin, kind: worship, minutes: 80, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "Over 400 steps lined with gold figures, each in a different pose." }
  - { name: Hong Kong Tramways, wiki: Hong Kong Tramways, at: [22.287, 114.151], area: Sheung Wan, kind: landmark, minutes: 45, hours: "06:00-23:00", fee: 3.3, indoor: false, kids: true, note: "Board a double-deck tram near Western Market and ride east; pay as you leave." }
  - { name: Flower Market and Bird Garden, wiki: Yuen Po Street Bird Garden, at: [22.3256, 114.1735], area: Mong Kok, kind: market, minutes: 45, hours: "09:00-19:00", fee: 0, indoor: false, kids: true, best: morning, note: "Orchid shops lead to a courtyard where owners air their songbirds." }
  - { name: Kowloon Walled City Park, wiki: Kowloon Walled City Park, at: [22.3321, 114.1903], area: Wong Tai Sin, kind: park, minutes: 55, hours: "06:30-23:00", fee: 0, indoor: false, kids: false, note: "A Chinese garden on the site of the tenement city, with a bronze model of it." }
  - { name: PMQ, wiki: PMQ (Hong Kong), at: [22.2834, 114.1519], area: Sheung Wan, kind: market, minutes: 45, hours: "11:00-19:00", fee: 0, indoor: true, kids: false, note: "Former police flats let to local designers and craft studios." }
  - { name: Repulse Bay, wiki: Repulse Bay, at: [22.2365, 114.1965], area: Southside, kind: beach, minutes: 90, fee: 0, indoor: false, kids: true, note: "A broad swimming beach with a shrine of sea gods at its eastern end." }
  - { name: Sham Shui Po, wiki: Sham Shui Po, at: [22.3303, 114.1622], area: Sham Shui Po, kind: neighbourhood, minutes: 80, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Streets of electronics, beads and toys, with cheap noodle and tofu shops." }
  - { name: Cheung Chau, wiki: Cheung Chau, at: [22.209, 114.029], area: Outlying Islands, kind: neighbourhood, minutes: 300, fee: 0, indoor: false, kids: true, ferry: true, note: "A car-free fishing island with beaches and seafood; sail from Central Pier 5." }
  - { name: Lamma Island, wiki: Lamma Island, at: [22.2265, 114.112], area: Outlying Islands, kind: nature, minutes: 270, fee: 0, indoor: false, kids: true, ferry: true, note: "Sail to Yung Shue Wan, walk over the hill and return from Sok Kwu Wan." }
  - { name: Upper Lascar Row, at: [22.2849, 114.1495], area: Sheung Wan, kind: market, minutes: 30, hours: "11:00-18:00", fee: 0, indoor: false, kids: false, note: "Curios, old posters and reproduction antiques below Hollywood Road." }
  - { name: West Kowloon Art Park, at: [22.2997, 114.156], area: West Kowloon, kind: park, minutes: 45, hours: "06:00-23:00", fee: 0, indoor: false, kids: true, best: sunset, note: "Harbour lawns that face the sunset over the western anchorage." }
  - { name: Blue House, wiki: Blue House (Hong Kong), at: [22.2739, 114.1741], area: Wan Chai, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: false, note: "A 1920s balcony tenement that is still lived in, near Wan Chai's street market." }
  - { name: Golden Bauhinia Square, wiki: Golden Bauhinia Square, at: [22.2844, 114.1738], area: Wan Chai, kind: square, minutes: 25, fee: 0, indoor: false, kids: false, note: "The 1997 handover monument, on a harbour promenade that runs to Central." }
  - { name: Hong Kong Heritage Museum, wiki: Hong Kong Heritage Museum, at: [22.3773, 114.1853], area: Sha Tin, kind: museum, minutes: 100, hours: "10:00-18:00", closed: [tue], fee: 0, indoor: true, kids: true, note: "Cantonese opera, pop music and the martial-arts novels of Jin Yong." }
  - { name: Central Market, wiki: "Central Market, Hong Kong", at: [22.284, 114.1555], area: Central, kind: market, minutes: 35, hours: "10:00-22:00", fee: 0, indoor: true, kids: false, note: "A streamlined 1939 market hall, now filled with food counters and local shops." }
  - { name: Hong Kong Observation Wheel, wiki: Hong Kong Observation Wheel, at: [22.2853, 114.1617], area: Central, kind: viewpoint, minutes: 30, hours: "11:00-23:00", fee: 20, indoor: false, kids: true, note: "A cheap 60 m wheel beside the Central piers." }
  - { name: Kowloon Park, wiki: Kowloon Park, at: [22.3013, 114.17], area: Tsim Sha Tsui, kind: park, minutes: 40, hours: "05:00-23:59", fee: 0, indoor: false, kids: true, note: "Flamingos, banyans and Sunday kung fu just off Nathan Road." }
  - { name: Hong Kong Maritime Museum, wiki: Hong Kong Maritime Museum, at: [22.2866, 114.1622], area: Central, kind: museum, minutes: 70, hours: "10:00-17:30", indoor: true, kids: true, note: "Junks, pirates and container ships, on Pier 8." }
  - { name: Aberdeen Promenade, wiki: Aberdeen Harbour, at: [22.2475, 114.154], area: Southside, kind: street, minutes: 50, fee: 0, indoor: false, kids: true, note: "Trawlers and houseboats at anchor; agree a price for a sampan ride." }
  - { name: Tin Hau Temple, wiki: "Tin Hau Temple Complex, Yau Ma Tei", at: [22.3099, 114.1707], area: Yau Ma Tei, kind: worship, minutes: 25, hours: "08:00-17:00", fee: 0, indoor: true, kids: false, note: "The sea goddess's temple, near the stalls of the Jade Market." }
  - { name: Hong Kong Science Museum, wiki: Hong Kong Science Museum, at: [22.301, 114.1776], area: Tsim Sha Tsui, kind: museum, minutes: 110, hours: "10:00-19:00", closed: [thu], fee: 20, indoor: true, kids: true, note: "Hands-on exhibits around a four-storey rolling-ball machine." }
  - { name: Happy Valley Racecourse, wiki: Happy Valley Racecourse, at: [22.2725, 114.182], area: Wan Chai, kind: landmark, minutes: 150, hours: "18:00-23:00", closed: [mon, tue, thu, fri, sat, sun], indoor: false, kids: false, best: evening, months: [1, 2, 3, 4, 5, 6, 9, 10, 11, 12], note: "Floodlit racing on most Wednesdays; adults only, and check the fixture list." }
foodAreas:
  - { name: Central and SoHo, at: [22.2825, 114.1535], note: "Roast goose, wonton noodles and open-air stalls on Stanley Street." }
  - { name: Sheung Wan, at: [22.286, 114.15], note: "Dim sum houses, congee and beef brisket." }
  - { name: Tsim Sha Tsui, at: [22.2985, 114.174], note: "Cantonese dining rooms and Indian canteens off Nathan Road." }
  - { name: Temple Street, at: [22.3085, 114.1702], only: dinner, note: "Claypot rice and chilli crab at street tables." }
  - { name: Mong Kok, at: [22.319, 114.17], note: "Curry fish balls, egg waffles and milk-tea cafés." }
  - { name: Sham Shui Po, at: [22.3305, 114.163], note: "Rice rolls, cart noodles and tofu pudding." }
  - { name: Wan Chai, at: [22.277, 114.174], note: "Roast meats, egg tarts and late diners." }
  - { name: Kowloon City, at: [22.3295, 114.1905], note: "Thai and Chiu Chow family restaurants." }
  - { name: Stanley, at: [22.2188, 114.211], note: "Seafront pubs and noodle shops by the market." }
  - { name: Sha Tin, at: [22.382, 114.1885], note: "Roast pigeon, chicken congee and mall restaurants." }
dayTrips:
  - { name: Big Buddha and Tai O, wiki: Tian Tan Buddha, at: [22.254, 113.905], mode: rail, travelMinutes: 80, minutes: 330, fare: 350, fee: 0, closed: [], note: "A cable car to the bronze Buddha, then bus 21 to Tai O's stilt houses." }
  - { name: Macau, wiki: Macau, at: [22.1975, 113.5409], mode: ferry, travelMinutes: 75, minutes: 390, fare: 380, fee: 0, closed: [], note: "Portuguese squares, St Paul's ruins and egg tarts; bring your passport." }
  - { name: Sai Kung, wiki: Sai Kung Town, at: [22.3814, 114.274], mode: bus, travelMinutes: 60, minutes: 300, fare: 45, fee: 0, closed: [], note: "Boats to beaches and volcanic rock columns, then seafood on the quay." }
tips:
  - "An Octopus card pays for the MTR, buses, trams, ferries and many small cafés."
  - "Buses give no change, and minibuses stop only when you call out."
  - "Buy Peak Tram tickets ahead, or take bus 15 up if the queue is long."
  - "Check the Observatory's app before going up the Peak, which is often in cloud in spring."
  - "At typhoon signal 8, ferries and most buses stop and sights close."
  - "Expect to share a table in tea cafés, and take the bill to the till to pay."
  - "Most government museums close on either Tuesday or Thursday, and not on Monday."
  - "Mainland China and Macau have their own entry rules, currencies and border checks."
  - "CBD products are treated as dangerous drugs, and e-cigarettes may not be brought in."
  - "Carry plenty of water on hikes from May to September, as ridges have no shade."
