name: Delhi
aliases: [New Delhi, Dilli]
country: IN
center: [28.6139, 77.209]
timeZone: Asia/Kolkata
currency: INR
airports: [DEL]
hotMonths: [4, 5, 6]
getAround: taxi
base: { name: Connaught Place, at: [28.6315, 77.2167] }
costs: { lunch: 550, dinner: 1200, transitRide: 40, taxiKm: 22, room: 7000 }
meals: { lunch: "13:30", dinner: "20:30" }
sights:
  - { name: Humayun's Tomb, wiki: Humayun's Tomb, at: [28.5933, 77.2507], area: Nizamuddin, kind: landmark, minutes: 100, hours: "07:00-17:30", fee: 600, indoor: false, kids: true, note: "The garden tomb that led to the Taj Mahal; see Isa Khan's enclosure on the way in." }
  - { name: Qutb Minar, wiki: Qutb Minar, at: [28.5244, 77.1855], area: Mehrauli, kind: ruins, minutes: 90, hours: "07:00-20:00", fee: 600, indoor: false, kids: true, note: "A 73 m victory tower, an early mosque and an iron pillar that has barely rusted." }
  - { name: Red Fort, wiki: Red Fort, at: [28.6562, 77.241], area: Old Delhi, kind: castle, minutes: 110, hours: "09:30-16:30", closed: [mon], fee: 600, indoor: false, kids: true, note: "Shah Jahan's marble audience halls behind red walls; enter by Lahore Gate." }
  - { name: Jama Masjid, wiki: "Jama Masjid, Delhi", at: [28.6507, 77.2334], area: Old Delhi, kind: worship, minutes: 50, hours: "08:00-16:30", indoor: false, kids: false, best: morning, note: "Climb the south minaret over Old Delhi; visitors wait outside during prayers." }
  - { name: Chandni Chowk, wiki: Chandni Chowk, at: [28.656, 77.231], area: Old Delhi, kind: market, minutes: 90, hours: "10:30-19:30", closed: [sun], fee: 0, indoor: false, kids: false, note: "Lanes of silver, wedding trim and fried sweets, on foot or by cycle rickshaw." }
  - { name: India Gate, wiki: India Gate, at: [28.6129, 77.2295], area: India Gate, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: true, best: evening, note: "A 42 m war memorial arch where families gather after dark." }
  - { name: Gurudwara Bangla Sahib, wiki: Gurdwara Bangla Sahib, at: [28.6264, 77.2091], area: Connaught Place, kind: worship, minutes: 60, fee: 0, indoor: false, kids: true, note: "A gold-domed Sikh temple whose kitchen feeds all comers; cover your head." }
  - { name: Akshardham, wiki: Swaminarayan Akshardham (Delhi), at: [28.6127, 77.2773], area: Akshardham, kind: worship, minutes: 170, hours: "10:00-18:30", closed: [mon], fee: 0, indoor: false, kids: true, note: "A vast carved sandstone temple; phones and cameras go in the cloakroom." }
  - { name: Lotus Temple, wiki: Lotus Temple, at: [28.5535, 77.2588], area: Kalkaji, kind: worship, minutes: 50, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "A silent Baha'i prayer hall inside 27 marble petals." }
  - { name: Lodi Gardens, wiki: Lodi Gardens, at: [28.5931, 77.2197], area: Lodi Estate, kind: garden, minutes: 70, hours: "06:00-19:30", fee: 0, indoor: false, kids: true, best: morning, note: "Fifteenth-century tombs on lawns full of parakeets and walkers." }
  - { name: National Museum, wiki: National Museum of India, at: [28.6118, 77.2193], area: India Gate, kind: museum, minutes: 130, hours: "10:00-18:00", closed: [mon], fee: 650, indoor: true, kids: false, note: "Harappan finds, Chola bronzes and miniatures; a move is planned, so check first." }
  - { name: Agrasen ki Baoli, wiki: Agrasen ki Baoli, at: [28.6261, 77.225], area: Connaught Place, kind: ruins, minutes: 25, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "A stepwell of 108 steps hidden behind the office blocks." }
  - { name: Hauz Khas, wiki: Hauz Khas Complex, at: [28.553, 77.1925], area: Hauz Khas, kind: ruins, minutes: 80, hours: "10:00-17:30", indoor: false, kids: false, best: sunset, note: "A 14th-century college above a reservoir, reached through a lane of boutiques." }
  - { name: Gandhi Smriti, wiki: Gandhi Smriti, at: [28.6019, 77.2144], area: Lodi Estate, kind: museum, minutes: 65, hours: "10:00-17:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "The house of Gandhi's last 144 days, with his final steps marked in the garden." }
  - { name: Sunder Nursery, wiki: Sunder Nursery, at: [28.5965, 77.2455], area: Nizamuddin, kind: garden, minutes: 75, hours: "07:00-18:00", indoor: false, kids: true, note: "Restored Mughal tombs among water channels, with a weekend farmers' market." }
  - { name: Nizamuddin Dargah, wiki: Hazrat Nizamuddin Dargah, at: [28.5913, 77.2419], area: Nizamuddin, kind: worship, minutes: 50, hours: "06:00-22:00", fee: 0, indoor: false, kids: false, best: evening, note: "A Sufi shrine down crowded lanes, with qawwali singing on many evenings." }
  - { name: Connaught Place, wiki: "Connaught Place, New Delhi", at: [28.6328, 77.2197], area: Connaught Place, kind: square, minutes: 55, hours: "11:00-21:00", fee: 0, indoor: false, kids: false, note: "White colonnades of shops in rings around a park." }
  - { name: Khari Baoli, wiki: Khari Baoli, at: [28.6573, 77.2215], area: Old Delhi, kind: market, minutes: 40, hours: "11:00-19:00", closed: [sun], fee: 0, indoor: false, kids: false, note: "The wholesale spice market, where chilli dust catches the throat." }
  - { name: Raj Ghat, wiki: Raj Ghat and associated memorials, at: [28.6406, 77.2495], area: Raj Ghat, kind: landmark, minutes: 35, hours: "06:30-18:00", fee: 0, indoor: false, kids: false, note: "A black marble platform marks where Gandhi was cremated." }
  - { name: Safdarjung's Tomb, wiki: Tomb of Safdar Jang, at: [28.5893, 77.2106], area: Lodi Estate, kind: landmark, minutes: 40, hours: "07:00-17:30", fee: 300, indoor: false, kids: false, note: "The last of the great Mughal garden tombs, and seldom crowded." }
  - { name: Purana Qila, wiki: Purana Qila, at: [28.6096, 77.2437], area: Pragati Maidan, kind: castle, minutes: 75, hours: "07:00-17:00", fee: 300, indoor: false, kids: true, note: "Sher Shah's mosque and the library on whose stairs Humayun fell." }
  - { name: National Crafts Museum, wiki: National Handicrafts and Handlooms Museum, at: [28.6135, 77.2422], area: Pragati Maidan, kind: museum, minutes: 85, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "Textiles, village huts and artisans at work in the courtyard." }
  - { name: Jantar Mantar, wiki: "Jantar Mantar, New Delhi", at: [28.6271, 77.2165], area: Connaught Place, kind: landmark, minutes: 35, hours: "07:00-17:30", fee: 300, indoor: false, kids: true, note: "Giant red masonry instruments built in 1724 to track the sun and stars." }
  - { name: Mehrauli Archaeological Park, wiki: Mehrauli Archaeological Park, at: [28.52, 77.187], area: Mehrauli, kind: ruins, minutes: 85, hours: "07:00-17:30", indoor: false, kids: false, note: "Woodland paths to the Jamali Kamali mosque and the Rajon ki Baoli stepwell." }
  - { name: Dilli Haat, wiki: Dilli Haat, at: [28.573, 77.2075], area: INA, kind: market, minutes: 85, hours: "10:30-22:00", indoor: false, kids: true, note: "Craft stalls that rotate between makers, and kitchens run by the states." }
  - { name: Rashtrapati Bhavan, wiki: Rashtrapati Bhavan, at: [28.6144, 77.1996], area: India Gate, kind: palace, minutes: 80, hours: "09:30-16:00", closed: [mon], indoor: false, kids: false, note: "Lutyens's presidential palace; book a tour online and bring your passport." }
  - { name: National Gallery of Modern Art, wiki: National Gallery of Modern Art, at: [28.6101, 77.2344], area: India Gate, kind: gallery, minutes: 85, hours: "11:00-18:00", closed: [mon], fee: 500, indoor: true, kids: false, note: "Amrita Sher-Gil, the Tagores and the Bombay Progressives." }
  - { name: Lodhi Art District, wiki: Lodhi Colony, at: [28.5845, 77.2235], area: Lodi Estate, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Dozens of building-sized murals on a quiet housing estate." }
  - { name: Humayun's Tomb Museum, at: [28.594, 77.2455], area: Nizamuddin, kind: museum, minutes: 65, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Sunken galleries with the tomb's original finial and models of Mughal buildings." }
  - { name: Gurudwara Sis Ganj Sahib, wiki: Gurdwara Sis Ganj Sahib, at: [28.6558, 77.2325], area: Old Delhi, kind: worship, minutes: 30, fee: 0, indoor: true, kids: false, note: "Hymns are sung all day where the ninth Sikh Guru was executed." }
  - { name: Laxminarayan Temple, wiki: Laxminarayan Temple, at: [28.6327, 77.199], area: Connaught Place, kind: worship, minutes: 35, hours: "06:00-21:00", fee: 0, indoor: false, kids: false, note: "A red and cream temple that Gandhi opened to all castes; it shuts after lunch." }
  - { name: National Rail Museum, wiki: "National Rail Museum, New Delhi", at: [28.5855, 77.18], area: Chanakyapuri, kind: museum, minutes: 100, hours: "10:00-17:00", closed: [mon], indoor: false, kids: true, note: "Maharajas' saloons and steam engines outdoors, circled by a toy train." }
  - { name: Indira Gandhi Memorial Museum, at: [28.6, 77.206], area: Lodi Estate, kind: museum, minutes: 50, hours: "09:30-16:45", closed: [mon], fee: 0, indoor: true, kids: false, note: "The prime minister's bungalow and the garden path where she was shot." }
  - { name: Prime Ministers' Museum, wiki: Pradhanmantri Sangrahalaya, at: [28.6026, 77.199], area: Chanakyapuri, kind: museum, minutes: 110, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "Nehru's house and a new wing on each of his successors." }
  - { name: Tughlaqabad Fort, wiki: Tughlaqabad Fort, at: [28.512, 77.2625], area: Tughlaqabad, kind: ruins, minutes: 80, hours: "07:00-17:00", fee: 300, indoor: false, kids: false, note: "Sloping walls of a city abandoned in the 1320s; go in company." }
  - { name: Khan Market, wiki: Khan Market, at: [28.6003, 77.227], area: Lodi Estate, kind: market, minutes: 50, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Bookshops, textiles and cafés around a narrow middle lane." }
  - { name: National War Memorial, wiki: National War Memorial (India), at: [28.6128, 77.233], area: India Gate, kind: landmark, minutes: 30, hours: "09:00-19:30", fee: 0, indoor: false, kids: false, note: "Rings of names around an eternal flame, with a ceremony before sunset." }
  - { name: Feroz Shah Kotla, wiki: Feroz Shah Kotla, at: [28.6357, 77.2453], area: Raj Ghat, kind: ruins, minutes: 45, hours: "08:30-17:00", fee: 300, indoor: false, kids: false, note: "An Ashokan pillar on a ruined palace where people leave letters for djinns." }
  - { name: Majnu-ka-tilla, wiki: Majnu-ka-tilla, at: [28.701, 77.228], area: North Delhi, kind: neighbourhood, minutes: 70, hours: "10:00-21:00", fee: 0, indoor: false, kids: false, note: "The Tibetan colony's alleys of momo kitchens around a small monastery." }
  - { name: Chhatarpur Temple, wiki: Chhatarpur Temple, at: [28.503, 77.181], area: Mehrauli, kind: worship, minutes: 50, hours: "06:00-21:00", fee: 0, indoor: false, kids: false, note: "A sprawling marble complex to Katyayani, with a giant Hanuman." }
  - { name: Janpath Market, wiki: Janpath, at: [28.6275, 77.2192], area: Connaught Place, kind: market, minutes: 40, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Cotton clothes and Tibetan trinkets; bargain hard." }
  - { name: National Gandhi Museum, wiki: National Gandhi Museum, at: [28.6415, 77.2455], area: Raj Ghat, kind: museum, minutes: 50, hours: "09:30-17:30", closed: [mon], fee: 0, indoor: true, kids: false, note: "Spinning wheels, letters and Gandhi's walking stick, across from Raj Ghat." }
foodAreas:
  - { name: Chandni Chowk, at: [28.656, 77.2305], only: lunch, note: "Stuffed parathas, chaat and hot jalebi." }
  - { name: Matia Mahal, at: [28.649, 77.2337], note: "Kebabs, korma and nihari south of Jama Masjid." }
  - { name: Connaught Place, at: [28.6328, 77.2197], note: "Old dining rooms, dosas and thalis." }
  - { name: Khan Market, at: [28.6003, 77.227], note: "Cafés and kebab rolls upstairs from the shops." }
  - { name: Pandara Road, at: [28.607, 77.23], note: "Butter chicken and dal until late." }
  - { name: Hauz Khas Village, at: [28.554, 77.1945], note: "Rooftop restaurants above the lake." }
  - { name: Nizamuddin, at: [28.5915, 77.2435], note: "Seekh kebabs and biryani near the shrine." }
  - { name: Dilli Haat, at: [28.573, 77.2075], note: "Regional dishes from Kashmir to Nagaland." }
  - { name: Mehrauli, at: [28.5255, 77.1825], note: "Courtyard restaurants with views of the Qutb Minar." }
  - { name: Chittaranjan Park, at: [28.54, 77.2485], note: "Bengali fish, rolls and sweets." }
dayTrips:
  - { name: Agra, wiki: Taj Mahal, at: [27.1751, 78.0421], mode: rail, travelMinutes: 130, minutes: 360, fare: 1900, fee: 1950, closed: [fri], note: "The Taj Mahal and Agra Fort by the morning Gatimaan Express." }
  - { name: Mathura and Vrindavan, wiki: Vrindavan, at: [27.58, 77.7], mode: car, travelMinutes: 160, minutes: 300, fare: 2500, fee: 0, closed: [], note: "Krishna's temples and river ghats; most shrines shut from noon to four." }
  - { name: Sultanpur National Park, wiki: Sultanpur National Park, at: [28.462, 76.892], mode: car, travelMinutes: 85, minutes: 180, fare: 1500, closed: [tue], note: "A lake of migrating birds, worth the trip from November to March." }
tips:
  - "The metro beats road traffic, and one end carriage of each train is reserved for women."
  - "Use Uber, Ola or a prepaid booth so that the fare is fixed before you set off."
  - "Ignore anyone who says your hotel, train or ticket office is closed and offers another."
  - "Buy monument tickets online from the Archaeological Survey of India to skip the queue."
  - "Air pollution is often severe from late October to January, so bring an N95 mask."
  - "May and June regularly pass 40 °C, so be indoors from late morning to four."
  - "Drink sealed or filtered water and choose street food that is cooked in front of you."
  - "Carry a scarf, since Sikh temples and Sufi shrines require covered heads."
  - "The Red Fort and roads near India Gate close in the run-up to 26 January and 15 August."
  - "After dark, take a booked cab and avoid empty streets and parks, especially if alone."
