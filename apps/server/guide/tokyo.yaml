name: Tokyo
aliases: [Tōkyō]
country: JP
center: [35.6812, 139.7671]
timeZone: Asia/Tokyo
currency: JPY
airports: [HND, NRT]
getAround: transit
base: { name: Ginza, at: [35.6717, 139.765] }
costs: { lunch: 1400, dinner: 3800, transitRide: 210, taxiKm: 450, room: 26000 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Senso-ji, wiki: Sensō-ji, at: [35.7147, 139.7967], area: Asakusa, kind: worship, minutes: 80, hours: "06:30-17:00", fee: 0, indoor: false, kids: true, best: morning, note: "Enter under the Kaminarimon lantern and follow the Nakamise stalls to the main hall." }
  - { name: Meiji Shrine, wiki: Meiji Shrine, at: [35.6764, 139.6993], area: Harajuku, kind: worship, minutes: 70, hours: "06:40-16:00", fee: 0, indoor: false, kids: false, best: morning, note: "A gravel walk through planted forest leads to the cypress shrine." }
  - { name: Shibuya Crossing, wiki: Shibuya Crossing, at: [35.6595, 139.7005], area: Shibuya, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, best: evening, note: "Cross with the crowd under the screens, then find Hachiko's statue by the station." }
  - { name: Tokyo National Museum, wiki: Tokyo National Museum, at: [35.7189, 139.7765], area: Ueno, kind: museum, minutes: 150, hours: "09:30-17:00", closed: [mon], fee: 1000, indoor: true, kids: false, note: "Start in the Honkan for armour, swords, screens and prints." }
  - { name: Tokyo Skytree, wiki: Tokyo Skytree, at: [35.7101, 139.8107], area: Asakusa, kind: viewpoint, minutes: 90, hours: "10:00-21:00", indoor: true, kids: true, note: "Decks at 350 m and 450 m; Mount Fuji shows most often on winter days." }
  - { name: Shinjuku Gyoen, wiki: Shinjuku Gyo-en, at: [35.6852, 139.71], area: Shinjuku, kind: garden, minutes: 90, hours: "09:00-16:30", closed: [mon], fee: 500, indoor: false, kids: true, note: "Japanese, French and English gardens with a glasshouse; no alcohol allowed." }
  - { name: Tsukiji Outer Market, at: [35.665, 139.77], area: Ginza and Tsukiji, kind: market, minutes: 75, hours: "07:00-14:00", closed: [wed, sun], fee: 0, indoor: false, kids: false, best: morning, note: "Lanes of tuna, omelette and knife stalls that wind down after lunch." }
  - { name: teamLab Planets, wiki: TeamLab Planets TOKYO DMM.com, at: [35.6491, 139.7898], area: Toyosu, kind: gallery, minutes: 120, hours: "09:00-21:00", indoor: true, kids: true, note: "Digital art rooms, some knee-deep in water; book a timed ticket." }
  - { name: Imperial Palace East Gardens, at: [35.6865, 139.757], area: Marunouchi, kind: garden, minutes: 75, hours: "09:00-16:00", closed: [mon, fri], fee: 0, indoor: false, kids: false, note: "The moats, gates and keep foundation of Edo Castle; enter by Otemon." }
  - { name: Shibuya Sky, wiki: Shibuya Scramble Square, at: [35.6584, 139.7022], area: Shibuya, kind: viewpoint, minutes: 70, hours: "10:00-22:30", indoor: false, kids: true, best: sunset, note: "An open roof 229 m above the crossing; sunset slots sell out first." }
  - { name: Akihabara, wiki: Akihabara, at: [35.6984, 139.7731], area: Akihabara, kind: neighbourhood, minutes: 90, hours: "11:00-20:00", fee: 0, indoor: false, kids: true, note: "Floors of anime goods, retro games and arcades along Chuo-dori." }
  - { name: Tokyo Tower, wiki: Tokyo Tower, at: [35.6586, 139.7454], area: Shiba, kind: viewpoint, minutes: 60, hours: "09:00-22:30", fee: 1500, indoor: true, kids: true, best: sunset, note: "The orange tower of 1958 has a main deck at 150 m with glass floor panels." }
  - { name: Takeshita Street, wiki: Takeshita Street, at: [35.6713, 139.7049], area: Harajuku, kind: street, minutes: 40, hours: "11:00-19:00", fee: 0, indoor: false, kids: true, note: "Teen fashion and crêpe stands packed into one short lane." }
  - { name: Ueno Park, wiki: Ueno Park, at: [35.7122, 139.771], area: Ueno, kind: park, minutes: 60, hours: "05:00-23:00", fee: 0, indoor: false, kids: true, note: "See the gilded Toshogu shrine and the lotus-covered Shinobazu Pond." }
  - { name: Kabukicho and Golden Gai, wiki: Shinjuku Golden Gai, at: [35.694, 139.7047], area: Shinjuku, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: evening, note: "Neon streets and six alleys of tiny bars; check the cover charge and ignore touts." }
  - { name: Tokyo Metropolitan Government Building, wiki: Tokyo Metropolitan Government Building, at: [35.6896, 139.6921], area: Shinjuku, kind: viewpoint, minutes: 50, hours: "09:30-22:00", fee: 0, indoor: true, kids: true, note: "Free decks at 202 m; the two towers take turns to close for a day." }
  - { name: Ginza, wiki: Ginza, at: [35.6712, 139.765], area: Ginza and Tsukiji, kind: neighbourhood, minutes: 75, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Department store food halls and flagship shops; Chuo-dori is car-free at weekends." }
  - { name: Hamarikyu Gardens, wiki: Hama-rikyū Gardens, at: [35.66, 139.7633], area: Ginza and Tsukiji, kind: garden, minutes: 60, hours: "09:00-17:00", fee: 300, indoor: false, kids: false, note: "A shogun's tidal pond with an island teahouse, ringed by towers." }
  - { name: Yanaka, wiki: "Yanaka, Tokyo", at: [35.7245, 139.7662], area: Ueno, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: false, note: "Small temples and wooden houses around the Yanaka Ginza shopping lane." }
  - { name: Ghibli Museum, wiki: Ghibli Museum, at: [35.6962, 139.5704], area: Kichijoji, kind: museum, minutes: 120, hours: "10:00-18:00", closed: [tue], fee: 1000, indoor: true, kids: true, note: "Animation workrooms and a short film; tickets are sold only in advance." }
  - { name: Omotesando, wiki: Omotesandō, at: [35.6667, 139.709], area: Harajuku, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Shopfronts by Ando, Ito and SANAA under zelkova trees; detour down Cat Street." }
  - { name: Nezu Museum, wiki: Nezu Museum, at: [35.6622, 139.7172], area: Harajuku, kind: museum, minutes: 75, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Bronzes and tea wares with a sloping garden; shut between exhibitions." }
  - { name: Mori Art Museum, wiki: Mori Art Museum, at: [35.6605, 139.7292], area: Roppongi, kind: gallery, minutes: 90, hours: "10:00-17:00", indoor: true, kids: false, note: "Contemporary shows on the 53rd floor, open late except on Tuesdays." }
  - { name: Odaiba Seaside Park, wiki: Odaiba, at: [35.63, 139.7757], area: Odaiba, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "A bay promenade facing Rainbow Bridge; arrive on the driverless Yurikamome." }
  - { name: Tokyo Station, wiki: Tokyo Station, at: [35.6812, 139.766], area: Marunouchi, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: false, note: "Look up inside the domes of the 1914 brick front, then view it from the KITTE roof." }
  - { name: Edo-Tokyo Museum, wiki: Edo-Tokyo Museum, at: [35.6966, 139.7957], area: Ryogoku, kind: museum, minutes: 120, hours: "09:30-17:30", closed: [mon], indoor: true, kids: true, note: "The city's history in scale models and a full-size section of Nihonbashi bridge." }
  - { name: Tokyo DisneySea, wiki: Tokyo DisneySea, at: [35.6267, 139.8851], area: Maihama, kind: amusement, minutes: 480, hours: "09:00-21:00", indoor: false, kids: true, note: "Harbour-themed lands around a volcano; buy a dated ticket and queue before opening." }
  - { name: National Museum of Nature and Science, wiki: National Museum of Nature and Science, at: [35.7163, 139.7765], area: Ueno, kind: museum, minutes: 120, hours: "09:00-17:00", closed: [mon], fee: 630, indoor: true, kids: true, note: "Dinosaurs, Japanese wildlife and a walk-through spherical cinema." }
  - { name: Zojo-ji, wiki: Zōjō-ji, at: [35.6575, 139.7483], area: Shiba, kind: worship, minutes: 35, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "The Tokugawa family temple, with rows of Jizo statues below Tokyo Tower." }
  - { name: Koishikawa Korakuen, wiki: Koishikawa-Kōrakuen, at: [35.7056, 139.7492], area: Bunkyo, kind: garden, minutes: 60, hours: "09:00-17:00", fee: 300, indoor: false, kids: false, note: "A 17th-century stroll garden with a full-moon bridge and its own rice field." }
  - { name: Ameyoko, wiki: Ameya-Yokochō, at: [35.71, 139.7745], area: Ueno, kind: market, minutes: 40, hours: "10:00-19:00", fee: 0, indoor: false, kids: false, note: "Fish, sweets and trainers sold beneath the railway tracks." }
  - { name: Kabuki-za, wiki: Kabuki-za, at: [35.6695, 139.7678], area: Ginza and Tsukiji, kind: theatre, minutes: 90, hours: "11:00-21:00", indoor: true, kids: false, note: "Single-act seats give a short taste of kabuki; check the month's programme." }
  - { name: Kappabashi Street, wiki: Kappabashi-dori, at: [35.714, 139.7889], area: Asakusa, kind: street, minutes: 50, hours: "10:00-17:00", closed: [sun], fee: 0, indoor: false, kids: false, note: "Kitchen suppliers selling knives, bowls and plastic food samples." }
  - { name: Sumida Hokusai Museum, wiki: The Sumida Hokusai Museum, at: [35.6963, 139.8004], area: Ryogoku, kind: gallery, minutes: 60, hours: "09:30-17:30", closed: [mon], fee: 400, indoor: true, kids: false, note: "Hokusai's career in replicas and changing originals, near his birthplace." }
  - { name: Nezu Shrine, wiki: Nezu Shrine, at: [35.7202, 139.7608], area: Ueno, kind: worship, minutes: 35, hours: "06:00-17:00", fee: 0, indoor: false, kids: false, note: "Halls from 1706, a tunnel of small red gates and an azalea slope in April." }
  - { name: National Art Center, wiki: "The National Art Center, Tokyo", at: [35.6653, 139.7263], area: Roppongi, kind: gallery, minutes: 75, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "The rippling glass atrium is free; each visiting exhibition has its own ticket." }
  - { name: Yoyogi Park, wiki: Yoyogi Park, at: [35.6717, 139.6949], area: Harajuku, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "Picnic lawns where dancers and musicians practise on Sundays." }
  - { name: Shimokitazawa, wiki: Shimokitazawa, at: [35.6616, 139.667], area: Shimokitazawa, kind: neighbourhood, minutes: 90, hours: "12:00-20:00", fee: 0, indoor: false, kids: false, note: "Lanes of second-hand clothes, record shops and small music venues." }
  - { name: Rikugien, wiki: Rikugi-en Gardens, at: [35.7331, 139.7464], area: Bunkyo, kind: garden, minutes: 60, hours: "09:00-17:00", fee: 300, indoor: false, kids: false, note: "A pond circuit laid out around scenes from classical poems." }
  - { name: Kanda Shrine, wiki: Kanda Shrine, at: [35.702, 139.7679], area: Akihabara, kind: worship, minutes: 25, fee: 0, indoor: false, kids: false, note: "A vermilion shrine that sells charms for computers and displays anime prayer boards." }
  - { name: Inokashira Park, wiki: Inokashira Park, at: [35.6997, 139.576], area: Kichijoji, kind: park, minutes: 50, fee: 0, indoor: false, kids: true, note: "Swan boats and a Benzaiten shrine on the walk to the Ghibli Museum." }
  - { name: Gotoku-ji, wiki: Gōtoku-ji, at: [35.6487, 139.6474], area: Shimokitazawa, kind: worship, minutes: 40, hours: "06:00-17:00", fee: 0, indoor: false, kids: true, note: "Thousands of white beckoning cats left by visitors whose wishes came true." }
  - { name: National Museum of Western Art, wiki: National Museum of Western Art, at: [35.7154, 139.7758], area: Ueno, kind: gallery, minutes: 80, hours: "09:30-17:30", closed: [mon], fee: 500, indoor: true, kids: false, note: "Rodin and Monet in a building by Le Corbusier." }
  - { name: Meguro River, wiki: Meguro River, at: [35.6455, 139.698], area: Shibuya, kind: street, minutes: 45, fee: 0, indoor: false, kids: false, note: "Cafés and small shops along Nakameguro's canal, roofed by blossom in late March." }
foodAreas:
  - { name: Asakusa, at: [35.713, 139.794], note: "Tempura, soba and the stew bars of Hoppy Street." }
  - { name: Tsukiji Outer Market, at: [35.665, 139.77], only: lunch, note: "Sushi counters and seafood rice bowls; arrive before one." }
  - { name: Yurakucho, at: [35.6733, 139.7615], note: "Yakitori and izakaya under the railway arches." }
  - { name: Omoide Yokocho, at: [35.693, 139.6995], only: dinner, note: "Charcoal skewers at counters with a handful of seats." }
  - { name: Shinjuku Sanchome, at: [35.6908, 139.7055], note: "Ramen, tempura and department store restaurant floors." }
  - { name: Shibuya, at: [35.66, 139.698], note: "Conveyor sushi, ramen and izakaya off Center-gai." }
  - { name: Harajuku, at: [35.668, 139.7065], note: "Gyoza, tonkatsu and cafés behind Omotesando." }
  - { name: Ueno, at: [35.7095, 139.7742], note: "Tonkatsu houses and standing bars around Ameyoko." }
  - { name: Azabu-Juban, at: [35.6555, 139.735], note: "Old soba shops, grills and fish-shaped bean cakes." }
  - { name: Ryogoku, at: [35.695, 139.793], note: "Chanko nabe, the sumo wrestlers' hotpot." }
  - { name: Odaiba, at: [35.628, 139.774], note: "Mall restaurants with terraces facing the bridge." }
  - { name: Kichijoji, at: [35.7038, 139.579], note: "Dumplings and small bars in Harmonica Alley." }
  - { name: Kanda, at: [35.6965, 139.769], note: "Soba in pre-war houses and many curry shops." }
dayTrips:
  - { name: Kamakura, wiki: Kamakura, at: [35.3192, 139.5467], mode: rail, travelMinutes: 60, minutes: 360, fare: 2100, fee: 700, closed: [], note: "The Great Buddha, Hase-dera and the coastal Enoden line." }
  - { name: Nikko, wiki: Nikkō Tōshō-gū, at: [36.7581, 139.5989], mode: rail, travelMinutes: 130, minutes: 300, fare: 6800, fee: 1600, closed: [], note: "Carved and gilded shogun shrines in a cedar forest." }
  - { name: Hakone, wiki: Hakone, at: [35.2324, 139.1069], mode: rail, travelMinutes: 110, minutes: 360, fare: 9500, closed: [], note: "A loop by mountain train, ropeway and lake boat, with hot springs on the way." }
  - { name: Lake Kawaguchi, wiki: Lake Kawaguchi, at: [35.515, 138.7567], mode: bus, travelMinutes: 120, minutes: 330, fare: 4400, fee: 0, closed: [], note: "Close views of Mount Fuji; check the cloud forecast before booking." }
  - { name: Mount Takao, wiki: Mount Takao, at: [35.6252, 139.2436], mode: rail, travelMinutes: 75, minutes: 240, fare: 1300, fee: 0, closed: [], note: "Forest trails or a funicular to a temple and a 599 m summit." }
dayTripSights:
  - { name: Great Buddha of Kamakura, wiki: "Kōtoku-in", at: [35.3167, 139.5357], area: Kamakura, kind: worship, minutes: 40, hours: "08:00-17:00", fee: 300, indoor: false, kids: true, note: "A bronze of the 1250s that has sat in the open since its hall was swept away." }
  - { name: Hase-dera, wiki: "Hase-dera (Kamakura)", at: [35.3125, 139.533], area: Kamakura, kind: worship, minutes: 60, hours: "08:00-16:30", fee: 400, indoor: false, kids: true, note: "A tall gilded Kannon, a cave of carvings and a terrace over the bay." }
  - { name: Tsurugaoka Hachimangu, wiki: "Tsurugaoka Hachimangū", at: [35.326, 139.5564], area: Kamakura, kind: worship, minutes: 50, fee: 0, indoor: false, kids: true, note: "The first shoguns' shrine, at the head of a long avenue from the sea." }
  - { name: Komachi Street, at: [35.3212, 139.5523], area: Kamakura, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, note: "Rice crackers, whitebait and sweet shops between the shrine and the station." }
  - { name: Hokoku-ji, wiki: "Hōkoku-ji", at: [35.3199, 139.5692], area: Kamakura, kind: garden, minutes: 50, hours: "09:00-16:00", fee: 400, indoor: false, kids: false, note: "Green tea is served at the back of a small bamboo grove." }
tips:
  - "A Suica or Pasmo card works on JR, both subway companies and buses, and in convenience stores."
  - "Trains stop around midnight and taxis add a late-night surcharge."
  - "Avoid taking luggage on trains between 07:30 and 09:30 on weekdays."
  - "Note the exit number before you arrive, as big stations such as Shinjuku have dozens."
  - "Ghibli Museum tickets go on sale on the 10th for the following month and sell out quickly."
  - "When Monday is a public holiday, museums usually open and close on Tuesday instead."
  - "Haneda airport is about 30 minutes from the centre by train, while Narita takes an hour or more."
  - "Street bins are rare, so keep a small bag for rubbish."
  - "Nobody tips, but izakaya add a seat charge that comes with a small starter."
  - "Many ramen shops take orders through a ticket machine at the door, often cash only."
  - "Many museums and restaurants close from about 29 December to 3 January."
