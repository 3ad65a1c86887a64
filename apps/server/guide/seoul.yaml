name: Seoul
country: KR
center: [37.5665, 126.978]
timeZone: Asia/Seoul
currency: KRW
airports: [ICN, GMP]
getAround: transit
base: { name: Myeongdong, at: [37.5636, 126.985] }
costs: { lunch: 12000, dinner: 28000, transitRide: 1550, taxiKm: 1100, room: 170000 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Gyeongbokgung, wiki: Gyeongbokgung, at: [37.5786, 126.977], area: Gwanghwamun, kind: palace, minutes: 120, hours: "09:00-17:00", closed: [tue], fee: 3000, indoor: false, kids: true, best: morning, note: "The main Joseon palace; the guard changes at the gate at 10:00 and 14:00." }
  - { name: Bukchon Hanok Village, wiki: Bukchon Hanok Village, at: [37.5826, 126.985], area: Bukchon, kind: neighbourhood, minutes: 70, hours: "10:00-17:00", fee: 0, indoor: false, kids: false, note: "Lived-in lanes of tiled houses; visitors are fined in the core outside these hours." }
  - { name: Changdeokgung, wiki: Changdeokgung, at: [37.5794, 126.991], area: Bukchon, kind: palace, minutes: 130, hours: "09:00-17:30", closed: [mon], fee: 3000, indoor: false, kids: false, note: "Halls fitted to the hillside; the Secret Garden needs its own timed ticket." }
  - { name: N Seoul Tower, wiki: N Seoul Tower, at: [37.5512, 126.9882], area: Namsan, kind: viewpoint, minutes: 100, hours: "10:30-22:00", indoor: false, kids: true, best: sunset, note: "Walk or take the cable car up Namsan; the terrace below the tower is free." }
  - { name: National Museum of Korea, wiki: National Museum of Korea, at: [37.5239, 126.9803], area: Yongsan, kind: museum, minutes: 160, hours: "10:00-17:30", indoor: true, kids: true, note: "Silla gold crowns, celadon and a room for two pensive bodhisattvas." }
  - { name: Gwangjang Market, wiki: Gwangjang Market, at: [37.5701, 126.9996], area: Dongdaemun, kind: market, minutes: 70, hours: "09:00-22:00", fee: 0, indoor: true, kids: false, note: "Sit at a bench for mung-bean pancakes, knife-cut noodles and raw beef." }
  - { name: Myeongdong, wiki: Myeong-dong, at: [37.5636, 126.985], area: Myeongdong, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: true, best: evening, note: "Cosmetics shops and rows of snack carts from late afternoon." }
  - { name: Insadong, wiki: Insa-dong, at: [37.574, 126.9853], area: Insadong, kind: street, minutes: 70, hours: "10:30-20:00", fee: 0, indoor: false, kids: true, note: "Paper, ceramics and tea houses, with craft shops up the Ssamziegil ramp." }
  - { name: War Memorial of Korea, wiki: War Memorial of Korea, at: [37.5365, 126.9771], area: Yongsan, kind: museum, minutes: 130, hours: "09:30-18:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "The Korean War in detail, with aircraft and a patrol boat outside." }
  - { name: Cheonggyecheon, wiki: Cheonggyecheon, at: [37.5692, 126.9787], area: Gwanghwamun, kind: park, minutes: 40, fee: 0, indoor: false, kids: true, best: evening, note: "A sunken stream walk with stepping stones, where a motorway used to run." }
  - { name: Dongdaemun Design Plaza, wiki: Dongdaemun Design Plaza, at: [37.5669, 127.0094], area: Dongdaemun, kind: landmark, minutes: 60, hours: "10:00-20:00", fee: 0, indoor: true, kids: false, note: "Zaha Hadid's curved aluminium halls; exhibitions are ticketed separately." }
  - { name: Hongdae, wiki: Hongdae (area), at: [37.5545, 126.9225], area: Hongdae, kind: neighbourhood, minutes: 100, fee: 0, indoor: false, kids: false, best: evening, note: "Buskers, dance crews and cheap fashion in the art-school quarter." }
  - { name: Deoksugung, wiki: Deoksugung, at: [37.5658, 126.9751], area: City Hall, kind: palace, minutes: 60, hours: "09:00-21:00", closed: [mon], fee: 1000, indoor: false, kids: true, note: "Korean halls beside a neoclassical mansion, open into the evening." }
  - { name: Seoul Sky, wiki: Lotte World Tower, at: [37.5126, 127.1025], area: Jamsil, kind: viewpoint, minutes: 80, hours: "10:30-22:00", indoor: true, kids: true, best: sunset, note: "Glass floors near the top of Korea's tallest building." }
  - { name: Leeum Museum of Art, wiki: Leeum Museum of Art, at: [37.5384, 126.999], area: Itaewon, kind: gallery, minutes: 100, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Celadon and contemporary art in buildings by Botta, Nouvel and Koolhaas." }
  - { name: Namdaemun Market, wiki: Namdaemun Market, at: [37.5592, 126.9776], area: Myeongdong, kind: market, minutes: 60, hours: "09:00-17:00", closed: [sun], fee: 0, indoor: false, kids: false, note: "Kitchenware, ginseng and alleys devoted to noodles and braised hairtail." }
  - { name: Jogyesa, wiki: Jogyesa, at: [37.5739, 126.9819], area: Insadong, kind: worship, minutes: 30, fee: 0, indoor: false, kids: false, note: "Korean Buddhism's head temple, roofed with paper lanterns in spring." }
  - { name: Jongmyo, wiki: Jongmyo (Seoul), at: [37.5747, 126.9936], area: Insadong, kind: worship, minutes: 65, hours: "09:00-17:30", closed: [tue], fee: 1000, indoor: false, kids: false, note: "The long, plain royal ancestral hall; weekday entry is usually by timed tour." }
  - { name: Ikseon-dong, wiki: Ikseon-dong, at: [37.574, 126.9898], area: Insadong, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Small 1920s courtyard houses turned into cafés and shops." }
  - { name: Bongeunsa, wiki: Bongeunsa, at: [37.5155, 127.0573], area: Gangnam, kind: worship, minutes: 50, hours: "05:00-22:00", fee: 0, indoor: false, kids: false, note: "A wooded temple with a 23 m stone Buddha facing the office towers." }
  - { name: Starfield Library, wiki: COEX Mall, at: [37.5101, 127.06], area: Gangnam, kind: landmark, minutes: 40, hours: "10:30-22:00", fee: 0, indoor: true, kids: true, note: "Bookshelves 13 m high in the atrium of an underground mall." }
  - { name: Gwanghwamun Square, wiki: Gwanghwamun Plaza, at: [37.5725, 126.9769], area: Gwanghwamun, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "Statues of King Sejong and Admiral Yi, with free exhibitions beneath them." }
  - { name: Naksan Park, wiki: Naksan (Seoul), at: [37.5806, 127.0075], area: Dongdaemun, kind: viewpoint, minutes: 75, fee: 0, indoor: false, kids: false, best: sunset, note: "Follow the old city wall uphill from Dongdaemun gate." }
  - { name: Changgyeonggung, wiki: Changgyeonggung, at: [37.5788, 126.995], area: Bukchon, kind: palace, minutes: 60, hours: "09:00-21:00", closed: [mon], fee: 1000, indoor: false, kids: false, note: "A quieter palace with a pond and a glasshouse from 1909." }
  - { name: Banpo Hangang Park, wiki: Banpo Bridge, at: [37.5125, 126.9965], area: Banpo, kind: park, minutes: 70, fee: 0, indoor: false, kids: true, best: evening, months: [4, 5, 6, 7, 8, 9, 10], note: "Picnic by the river while lit fountains spray from the bridge." }
  - { name: Lotte World, wiki: Lotte World, at: [37.5111, 127.0982], area: Jamsil, kind: amusement, minutes: 330, hours: "10:00-21:00", indoor: true, kids: true, note: "An indoor theme park with an ice rink and more rides on a lake island." }
  - { name: Seodaemun Prison History Hall, wiki: Seodaemun Prison, at: [37.5743, 126.9562], area: Seodaemun, kind: museum, minutes: 85, hours: "09:30-17:00", closed: [mon], fee: 3000, indoor: true, kids: false, note: "Cell blocks where independence activists were held under Japanese rule." }
  - { name: MMCA Seoul, at: [37.5786, 126.98], area: Bukchon, kind: gallery, minutes: 90, hours: "10:00-18:00", indoor: true, kids: false, note: "The national contemporary art museum, open late on Wednesday and Saturday." }
  - { name: Seongsu-dong, wiki: Seongsu-dong, at: [37.5441, 127.0495], area: Seongsu, kind: neighbourhood, minutes: 90, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Shoe factories and warehouses reused as cafés and pop-up shops." }
  - { name: Seoul Forest, wiki: Seoul Forest, at: [37.5444, 127.0374], area: Seongsu, kind: park, minutes: 70, fee: 0, indoor: false, kids: true, note: "Ginkgo groves, playgrounds and a footbridge to the Han River." }
  - { name: Namsangol Hanok Village, wiki: Namsangol Hanok Village, at: [37.5592, 126.9944], area: Namsan, kind: museum, minutes: 50, hours: "09:00-20:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "Five relocated Joseon houses that you can look inside." }
  - { name: National Palace Museum of Korea, wiki: National Palace Museum of Korea, at: [37.5766, 126.975], area: Gwanghwamun, kind: museum, minutes: 65, hours: "10:00-17:30", fee: 0, indoor: true, kids: false, note: "Royal seals, robes, a water clock and the last emperor's car." }
  - { name: Yeouido Hangang Park, at: [37.5284, 126.934], area: Yeouido, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "Rent a mat or a bicycle and cook instant noodles by the river." }
  - { name: Bukhansan National Park, wiki: Bukhansan National Park, at: [37.6586, 126.978], area: Bukhansan, kind: nature, minutes: 300, hours: "07:00-17:00", fee: 0, indoor: false, kids: false, best: morning, note: "A steep granite hike to 836 m Baegundae, with cables near the top." }
  - { name: Mangwon Market, at: [37.556, 126.9063], area: Hongdae, kind: market, minutes: 50, hours: "10:00-20:00", fee: 0, indoor: true, kids: false, note: "A neighbourhood arcade for fried chicken bites, croquettes and fruit." }
  - { name: Seochon, wiki: Seochon, at: [37.58, 126.97], area: Gwanghwamun, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Low lanes of bookshops and galleries around Tongin Market." }
  - { name: Myeongdong Cathedral, wiki: Myeongdong Cathedral, at: [37.5633, 126.9873], area: Myeongdong, kind: worship, minutes: 25, hours: "09:00-19:00", fee: 0, indoor: true, kids: false, note: "A brick Gothic church that sheltered democracy protesters in 1987." }
  - { name: Sungnyemun, wiki: Namdaemun, at: [37.56, 126.9753], area: City Hall, kind: landmark, minutes: 15, hours: "09:00-17:30", closed: [mon], fee: 0, indoor: false, kids: false, note: "The south gate of 1398, rebuilt by hand after a fire in 2008." }
  - { name: Seoul Museum of History, wiki: Seoul Museum of History, at: [37.5704, 126.9705], area: City Hall, kind: museum, minutes: 70, hours: "09:00-18:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "The capital's growth, ending with a room-sized model of the city." }
  - { name: Noryangjin Fish Market, wiki: Noryangjin Fisheries Wholesale Market, at: [37.5148, 126.938], area: Yeouido, kind: market, minutes: 70, fee: 0, indoor: true, kids: false, note: "Choose live seafood downstairs and pay a restaurant upstairs to prepare it." }
  - { name: Seonjeongneung, wiki: Seonjeongneung, at: [37.5088, 127.049], area: Gangnam, kind: park, minutes: 55, hours: "06:30-17:30", closed: [mon], fee: 1000, indoor: false, kids: false, note: "Royal burial mounds and stone guardians in a pine wood." }
  - { name: Gyeongui Line Forest Park, wiki: Gyeongui Line Forest Park, at: [37.5605, 126.9235], area: Hongdae, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "An old railway turned into a strip of lawn among Yeonnam's cafés." }
foodAreas:
  - { name: Gwangjang Market, at: [37.5701, 126.9996], note: "Bindaetteok, dumplings and small seaweed rolls; check prices as you order." }
  - { name: Myeongdong, at: [37.563, 126.9855], note: "Knife-cut noodles, beef soup and evening snack carts." }
  - { name: Ikseon-dong, at: [37.5735, 126.9895], note: "Courtyard restaurants and an alley of pork barbecue." }
  - { name: Seochon, at: [37.577, 126.9715], note: "Ginseng chicken soup and small taverns west of the palace." }
  - { name: Hongdae, at: [37.5545, 126.9225], note: "Barbecue, fried chicken and beer until late." }
  - { name: Itaewon, at: [37.5345, 126.994], note: "International kitchens, with halal food near the mosque." }
  - { name: Euljiro, at: [37.5662, 126.9915], only: dinner, note: "Beer halls and grills among the print shops." }
  - { name: Seongsu, at: [37.543, 127.056], note: "Pork-bone stew and bakeries in old workshops." }
  - { name: Samseong-dong, at: [37.5105, 127.0585], note: "Office-lunch restaurants in and around COEX." }
  - { name: Songridan-gil, at: [37.5095, 127.1085], note: "Small restaurants beside Seokchon Lake." }
  - { name: Yongridan-gil, at: [37.531, 126.971], note: "Grills and bistros between the two big Yongsan museums." }
dayTrips:
  - { name: The DMZ, wiki: Imjingak, at: [37.8895, 126.74], mode: bus, travelMinutes: 75, minutes: 300, fare: 70000, closed: [mon], note: "The Third Tunnel and Dora Observatory, by tour only; bring your passport." }
  - { name: Suwon, wiki: Hwaseong Fortress, at: [37.287, 127.012], mode: rail, travelMinutes: 65, minutes: 270, fare: 4500, fee: 2000, closed: [], note: "Walk the 5.7 km fortress wall and visit the king's lodging palace." }
  - { name: Nami Island, wiki: Namiseom, at: [37.7915, 127.5255], mode: rail, travelMinutes: 100, minutes: 240, fare: 14000, fee: 19000, closed: [], note: "Avenues of tall trees on a river island; the ticket includes the ferry." }
  - { name: Korean Folk Village, wiki: Korean Folk Village, at: [37.259, 127.1205], mode: bus, travelMinutes: 75, minutes: 270, fare: 6000, closed: [], note: "Farmhouses, craft workshops and displays of tightrope walking." }
tips:
  - "Use Naver Map or KakaoMap, which give better walking routes here than foreign apps."
  - "Buy a T-money card at a convenience store, top it up with cash and tap off buses as well as on."
  - "Wearing a rented hanbok gets you into the royal palaces free."
  - "Gyeongbokgung and Jongmyo close on Tuesday, and the other palaces on Monday."
  - "Reserve Changdeokgung's Secret Garden online, as the timed places go quickly."
  - "Side dishes are refilled free, cutlery is often in a drawer under the table, and nobody tips."
  - "Barbecue restaurants usually need an order of at least two portions."
  - "Leave the priority seats on the subway empty, even in a crowded carriage."
  - "Many restaurants close and trains sell out at Lunar New Year and Chuseok."
  - "The heaviest rain falls from late June through July, while October is usually dry and clear."
