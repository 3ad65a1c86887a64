name: Bangkok
aliases: [Krung Thep]
country: TH
center: [13.7563, 100.5018]
timeZone: Asia/Bangkok
currency: THB
airports: [BKK, DMK]
getAround: transit
base: { name: Silom, at: [13.7285, 100.534] }
costs: { lunch: 200, dinner: 550, transitRide: 40, taxiKm: 10, room: 2600 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Grand Palace, wiki: Grand Palace, at: [13.7501, 100.492], area: Rattanakosin, kind: palace, minutes: 90, hours: "08:30-15:30", fee: 500, indoor: false, kids: false, best: morning, note: "Throne halls and royal courts; shoulders and legs must be covered." }
  - { name: Wat Pho, wiki: Wat Pho, at: [13.7465, 100.493], area: Rattanakosin, kind: worship, minutes: 75, hours: "08:00-18:30", fee: 300, indoor: false, kids: true, note: "A 46 m reclining Buddha, tiled stupas and a school of Thai massage." }
  - { name: Wat Arun, wiki: Wat Arun, at: [13.7437, 100.4889], area: Thonburi, kind: worship, minutes: 60, hours: "08:00-18:00", fee: 200, indoor: false, kids: true, note: "A spire covered in broken porcelain; take the short ferry from Tha Tien." }
  - { name: Wat Phra Kaew, wiki: Wat Phra Kaew, at: [13.7514, 100.4925], area: Rattanakosin, kind: worship, minutes: 60, hours: "08:30-15:30", ticketWith: Grand Palace, indoor: false, kids: false, best: morning, note: "The Emerald Buddha's temple, ringed by murals of the Ramakien." }
  - { name: Chatuchak Weekend Market, wiki: Chatuchak Weekend Market, at: [13.7999, 100.5505], area: Chatuchak, kind: market, minutes: 180, hours: "09:00-18:00", closed: [mon, tue, wed, thu, fri], fee: 0, indoor: false, kids: false, best: morning, note: "Thousands of stalls in numbered sections; use the clock tower to find your way." }
  - { name: Yaowarat Road, wiki: Yaowarat Road, at: [13.7405, 100.5095], area: Chinatown, kind: street, minutes: 75, fee: 0, indoor: false, kids: false, best: evening, note: "Gold shops by day, and woks and grills under neon signs after dark." }
  - { name: Jim Thompson House, wiki: Jim Thompson House, at: [13.7492, 100.5283], area: Siam, kind: museum, minutes: 70, hours: "10:00-17:00", fee: 250, indoor: true, kids: false, note: "A silk trader's teak houses and Asian art, seen on a guided tour." }
  - { name: Golden Mount, wiki: Wat Saket, at: [13.7539, 100.5067], area: Phra Nakhon, kind: worship, minutes: 50, hours: "07:00-19:00", fee: 100, indoor: false, kids: true, best: sunset, note: "Some 340 shallow steps wind past bells to a stupa above the old town." }
  - { name: Wat Traimit, wiki: Wat Traimit, at: [13.7377, 100.5136], area: Chinatown, kind: worship, minutes: 40, hours: "08:00-17:00", fee: 100, indoor: true, kids: false, note: "A 5.5-tonne gold Buddha that lay hidden under plaster until 1955." }
  - { name: Lumphini Park, wiki: Lumphini Park, at: [13.7314, 100.5417], area: Silom, kind: park, minutes: 60, hours: "05:00-21:00", fee: 0, indoor: false, kids: true, best: morning, note: "Tai chi, pedal boats and large monitor lizards around the lakes." }
  - { name: Mahanakhon SkyWalk, wiki: King Power Mahanakhon, at: [13.7236, 100.5283], area: Silom, kind: viewpoint, minutes: 75, hours: "10:00-19:00", indoor: false, kids: true, best: sunset, note: "A glass floor on the 78th storey and an open deck above it." }
  - { name: Bangkok National Museum, wiki: Bangkok National Museum, at: [13.7576, 100.4922], area: Rattanakosin, kind: museum, minutes: 110, hours: "09:00-16:00", closed: [mon, tue], fee: 240, indoor: true, kids: false, note: "Buddhist sculpture and gilded funeral chariots in a former palace." }
  - { name: Pak Khlong Talat, wiki: Pak Khlong Talat, at: [13.7417, 100.4964], area: Rattanakosin, kind: market, minutes: 40, fee: 0, indoor: false, kids: true, note: "The flower market, where jasmine and marigolds are strung into garlands at all hours." }
  - { name: Talat Noi, wiki: Talat Noi, at: [13.7337, 100.5132], area: Chinatown, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Engine-part workshops, Chinese shrines, murals and cafés in riverside alleys." }
  - { name: Iconsiam, wiki: Iconsiam, at: [13.7266, 100.5103], area: Riverside, kind: market, minutes: 80, hours: "10:00-22:00", fee: 0, indoor: true, kids: true, note: "A river mall whose ground floor gathers food and crafts from every region." }
  - { name: Wat Benchamabophit, wiki: Wat Benchamabophit, at: [13.7666, 100.5141], area: Dusit, kind: worship, minutes: 40, hours: "08:30-17:00", fee: 100, indoor: false, kids: false, best: morning, note: "A hall of Carrara marble with a cloister of 52 Buddhas in different styles." }
  - { name: Wat Suthat, wiki: Wat Suthat, at: [13.7511, 100.501], area: Phra Nakhon, kind: worship, minutes: 45, hours: "08:30-20:00", fee: 100, indoor: false, kids: false, note: "Floor-to-ceiling murals in a quiet hall behind the red Giant Swing." }
  - { name: Khaosan Road, wiki: Khaosan Road, at: [13.7589, 100.4972], area: Banglamphu, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, best: evening, note: "The loud backpacker strip; Rambuttri, one street north, is calmer." }
  - { name: Wat Paknam, wiki: Wat Paknam Bhasicharoen, at: [13.7217, 100.4703], area: Thonburi, kind: worship, minutes: 60, hours: "08:00-18:00", fee: 0, indoor: false, kids: false, note: "A 69 m seated Buddha and a green glass stupa under a painted dome." }
  - { name: Erawan Shrine, wiki: Erawan Shrine, at: [13.7443, 100.5404], area: Siam, kind: worship, minutes: 20, hours: "06:00-22:00", fee: 0, indoor: false, kids: false, note: "Dancers perform at a four-faced Brahma for those whose prayers were answered." }
  - { name: Bangkok Art and Culture Centre, wiki: Bangkok Art and Culture Centre, at: [13.7467, 100.5303], area: Siam, kind: gallery, minutes: 60, hours: "10:00-20:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "A spiral of contemporary Thai art above small studios and shops." }
  - { name: Museum Siam, wiki: Museum Siam, at: [13.7442, 100.4941], area: Rattanakosin, kind: museum, minutes: 75, hours: "10:00-18:00", closed: [mon], fee: 100, indoor: true, kids: true, note: "Hands-on rooms that ask what makes food, dress and belief Thai." }
  - { name: Asiatique, wiki: Asiatique, at: [13.7045, 100.5031], area: Riverside, kind: market, minutes: 100, hours: "16:00-23:59", fee: 0, indoor: false, kids: true, best: evening, note: "Dock warehouses with stalls and a Ferris wheel; a boat runs from Sathorn pier." }
  - { name: Loha Prasat, wiki: Wat Ratchanatdaram, at: [13.7548, 100.5043], area: Phra Nakhon, kind: worship, minutes: 35, hours: "09:00-17:00", indoor: false, kids: false, note: "Climb the spiral stair through a monastery tower with 37 metal spires." }
  - { name: Benjakitti Park, wiki: Benjakitti Park, at: [13.7295, 100.556], area: Sukhumvit, kind: park, minutes: 60, hours: "05:00-21:00", fee: 0, indoor: false, kids: true, best: sunset, note: "Raised walkways over wetlands on a former tobacco factory site." }
  - { name: Museum of Contemporary Art, wiki: Museum of Contemporary Art (Bangkok), at: [13.8524, 100.563], area: Chatuchak, kind: gallery, minutes: 110, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Five floors of modern Thai painting, strong on Thawan Duchanee." }
  - { name: Wat Ratchabophit, wiki: Wat Ratchabophit, at: [13.7491, 100.4973], area: Phra Nakhon, kind: worship, minutes: 30, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "A circular tiled cloister and a chapel with a Gothic-style interior." }
  - { name: Royal Barges Museum, wiki: National Museum of Royal Barges, at: [13.7619, 100.4847], area: Thonburi, kind: museum, minutes: 40, hours: "09:00-17:00", indoor: true, kids: true, note: "Gilded ceremonial boats in a canal shed, reached by a signed alley." }
  - { name: Kudi Chin, wiki: Kudi Chin, at: [13.739, 100.4937], area: Thonburi, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "An old Portuguese quarter with Santa Cruz Church and family cake bakeries." }
  - { name: Wat Mangkon Kamalawat, wiki: Wat Mangkon Kamalawat, at: [13.7436, 100.5096], area: Chinatown, kind: worship, minutes: 30, hours: "08:00-16:00", fee: 0, indoor: false, kids: false, note: "Chinatown's main temple, with Buddhist and Taoist altars around small courts." }
  - { name: Or Tor Kor Market, at: [13.797, 100.5475], area: Chatuchak, kind: market, minutes: 50, hours: "08:00-17:00", fee: 0, indoor: true, kids: false, note: "Top-grade mangoes, durian and curry pastes beside a food court." }
  - { name: Rajadamnern Stadium, wiki: Rajadamnern Stadium, at: [13.7611, 100.5088], area: Dusit, kind: theatre, minutes: 150, hours: "18:00-22:30", indoor: true, kids: false, best: evening, note: "Muay Thai bouts to live music in a stadium from 1945; book a seat ahead." }
  - { name: Suan Pakkad Palace, wiki: Suan Pakkad Palace, at: [13.7567, 100.5372], area: Ratchathewi, kind: museum, minutes: 60, hours: "09:00-16:00", indoor: true, kids: false, note: "Teak houses with Ban Chiang pottery and a gold-on-black lacquer pavilion." }
  - { name: Khlong Bang Luang Artist's House, at: [13.7313, 100.4633], area: Thonburi, kind: neighbourhood, minutes: 70, hours: "10:00-17:00", fee: 0, indoor: false, kids: true, note: "A canal boardwalk of wooden houses with craft tables and puppets." }
  - { name: Erawan Museum, wiki: Erawan Museum, at: [13.6286, 100.5889], area: Samut Prakan, kind: museum, minutes: 75, hours: "09:00-18:00", indoor: true, kids: true, note: "Climb past stained glass into the belly of a giant three-headed elephant." }
  - { name: Bang Krachao, wiki: Bang Kachao, at: [13.6806, 100.5663], area: Bang Krachao, kind: nature, minutes: 200, fee: 0, indoor: false, kids: false, best: morning, ferry: true, note: "Cross from Khlong Toei pier and cycle raised paths through palm groves." }
  - { name: Sea Life Bangkok, wiki: Sea Life Bangkok Ocean World, at: [13.7462, 100.5352], area: Siam, kind: aquarium, minutes: 100, hours: "10:00-20:00", indoor: true, kids: true, note: "A shark tunnel and penguins in the basement of Siam Paragon." }
  - { name: Wat Bowonniwet, wiki: Wat Bowonniwet Vihara, at: [13.7603, 100.4999], area: Banglamphu, kind: worship, minutes: 30, hours: "08:30-17:00", fee: 0, indoor: false, kids: false, note: "The monastery where Thai kings have served as monks; note the Western-style murals." }
  - { name: Phra Sumen Fort, wiki: Phra Sumen Fort, at: [13.764, 100.4958], area: Banglamphu, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: false, best: sunset, note: "A white fort of 1783, seen from the small riverside park beside it." }
  - { name: Sri Maha Mariamman Temple, wiki: "Sri Maha Mariamman Temple, Bangkok", at: [13.7243, 100.5229], area: Silom, kind: worship, minutes: 20, hours: "06:00-20:00", fee: 0, indoor: false, kids: false, note: "A Tamil temple with a tower of painted gods; no photos inside." }
  - { name: Snake Farm, wiki: Queen Saovabha Memorial Institute, at: [13.7322, 100.5327], area: Silom, kind: zoo, minutes: 60, hours: "09:30-13:00", fee: 200, indoor: false, kids: true, note: "The Red Cross antivenom centre keeps cobras and gives handling demonstrations." }
  - { name: Sampheng Lane, wiki: Sampheng, at: [13.7425, 100.5043], area: Chinatown, kind: market, minutes: 40, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "A shoulder-wide wholesale lane of fabric, beads and toys." }
foodAreas:
  - { name: Chinatown, at: [13.7405, 100.5095], note: "Peppery noodle soup, oyster omelettes and seafood; many stalls rest on Monday." }
  - { name: Tha Tien, at: [13.7455, 100.4912], note: "Shophouse kitchens and terraces facing Wat Arun." }
  - { name: Banglamphu, at: [13.7615, 100.4965], note: "Curry shops, roti and noodles along Phra Athit Road." }
  - { name: Wang Lang Market, at: [13.7558, 100.4855], only: lunch, note: "Southern curries and snacks beside the Siriraj ferry pier." }
  - { name: Silom, at: [13.727, 100.5345], note: "Chicken rice, papaya salad and grills on Convent Road." }
  - { name: Siam Square, at: [13.7448, 100.533], note: "Mall food courts, noodle shops and mango sticky rice." }
  - { name: Or Tor Kor Market, at: [13.797, 100.5475], only: lunch, note: "Ready-made curries, grilled prawns and cut fruit." }
  - { name: Bang Rak, at: [13.721, 100.516], note: "Roast duck, rice porridge and pork leg along Charoen Krung." }
  - { name: Sukhumvit, at: [13.7375, 100.5603], note: "Terminal 21's cheap food court and side streets of restaurants." }
  - { name: Talat Phlu, at: [13.7205, 100.477], note: "Chive dumplings and crisp noodles beside the railway." }
  - { name: Nang Loeng Market, at: [13.7592, 100.512], only: lunch, note: "Old Thai sweets and noodles, best on weekdays." }
dayTrips:
  - { name: Ayutthaya, wiki: Ayutthaya Historical Park, at: [14.357, 100.5675], mode: rail, travelMinutes: 100, minutes: 300, fare: 130, fee: 300, closed: [], note: "Brick temples of the old capital; hire a bicycle or a tuk-tuk by the hour." }
  - { name: Maeklong and Damnoen Saduak, wiki: Damnoen Saduak Floating Market, at: [13.519, 99.9593], mode: car, travelMinutes: 100, minutes: 240, fare: 1200, closed: [], note: "A market on the rails and another on canals; agree boat prices first." }
  - { name: Ancient City, wiki: Ancient Siam, at: [13.5394, 100.623], mode: car, travelMinutes: 60, minutes: 270, fare: 700, closed: [], note: "Cycle among replicas of Thailand's monuments in a park shaped like the country." }
  - { name: Kanchanaburi, wiki: Kanchanaburi, at: [14.041, 99.5037], mode: bus, travelMinutes: 170, minutes: 240, fare: 300, closed: [], note: "The River Kwai bridge, the war cemetery and the railway museum." }
tips:
  - "Ignore anyone who says the Grand Palace is closed and offers a tuk-tuk tour instead."
  - "Temples require covered shoulders and knees, and shoes come off at the hall door."
  - "The BTS Skytrain and the MRT use separate tickets, and the MRT takes contactless bank cards."
  - "Orange-flag express boats from Sathorn pier are a cheap way to the riverside temples."
  - "Ask taxi drivers to use the meter or book through Grab, and agree tuk-tuk fares before sitting down."
  - "Roads jam from about 16:30 to 19:30, so use rail or the river then."
  - "Submit the free Thailand Digital Arrival Card on the official site in the three days before you arrive."
  - "Disrespect to the monarchy is a serious crime, including in online posts."
  - "Cash machines charge foreign cards a flat fee, so make fewer and larger withdrawals."
  - "E-cigarettes are illegal in Thailand and visitors are fined for carrying them."
  - "April is the hottest month, and the Songkran water fights soak whole streets from the 13th to the 15th."
