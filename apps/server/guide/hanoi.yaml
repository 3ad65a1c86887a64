name: Hanoi
aliases: [Hà Nội, Ha Noi]
country: VN
center: [21.0285, 105.8542]
timeZone: Asia/Ho_Chi_Minh
currency: VND
airports: [HAN]
getAround: taxi
base: { name: Old Quarter, at: [21.0335, 105.851] }
costs: { lunch: 90000, dinner: 280000, transitRide: 10000, taxiKm: 15000, room: 1400000 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: Old Quarter, wiki: "Old Quarter, Hanoi", at: [21.0345, 105.8505], area: Old Quarter, kind: neighbourhood, minutes: 110, fee: 0, indoor: false, kids: false, note: "Streets named for their trades; try Hang Ma for paper and Lan Ong for herbs." }
  - { name: Hoan Kiem Lake, wiki: Hoàn Kiếm Lake, at: [21.0288, 105.8525], area: Hoan Kiem, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, best: morning, note: "Circle the Turtle Tower; the lakeside roads are car-free at weekends." }
  - { name: Temple of Literature, wiki: "Temple of Literature, Hanoi", at: [21.0286, 105.8356], area: Dong Da, kind: worship, minutes: 75, hours: "08:00-17:00", fee: 70000, indoor: false, kids: false, note: "Five courts of the old national academy, with graduates' names on stone turtles." }
  - { name: Ho Chi Minh Mausoleum, wiki: Ho Chi Minh Mausoleum, at: [21.0368, 105.8347], area: Ba Dinh, kind: landmark, minutes: 70, hours: "08:00-10:30", closed: [mon, fri], indoor: false, kids: false, best: morning, note: "File past in silence with knees covered; it shuts for weeks each year for upkeep." }
  - { name: Hoa Lo Prison, wiki: Hỏa Lò Prison, at: [21.0253, 105.8464], area: French Quarter, kind: museum, minutes: 80, hours: "08:00-17:00", fee: 50000, indoor: true, kids: false, note: "French colonial cells that later held American pilots; take the audio guide." }
  - { name: Museum of Ethnology, wiki: Vietnam Museum of Ethnology, at: [21.0406, 105.7986], area: Cau Giay, kind: museum, minutes: 130, hours: "08:30-17:30", closed: [mon], fee: 40000, indoor: false, kids: true, note: "Crafts of 54 peoples, and full-size stilt houses to climb in the garden." }
  - { name: Imperial Citadel, wiki: Imperial Citadel of Thăng Long, at: [21.0352, 105.8403], area: Ba Dinh, kind: ruins, minutes: 90, hours: "08:00-17:00", fee: 100000, indoor: false, kids: false, note: "Royal gates, excavations and a wartime command bunker." }
  - { name: Thang Long Water Puppet Theatre, wiki: Thang Long Water Puppet Theatre, at: [21.0317, 105.8534], area: Hoan Kiem, kind: theatre, minutes: 60, hours: "15:00-21:00", indoor: true, kids: true, note: "Village tales played on water with live music; buy seats earlier in the day." }
  - { name: Ngoc Son Temple, wiki: Ngọc Sơn Temple, at: [21.0307, 105.8524], area: Hoan Kiem, kind: worship, minutes: 30, hours: "08:00-18:00", fee: 50000, indoor: false, kids: true, note: "Cross the red bridge to see the lake's preserved giant turtles." }
  - { name: Tran Quoc Pagoda, wiki: Trấn Quốc Pagoda, at: [21.0479, 105.8368], area: West Lake, kind: worship, minutes: 35, hours: "08:00-16:00", fee: 0, indoor: false, kids: false, note: "A red tower on an islet in West Lake; it shuts over lunch." }
  - { name: St Joseph's Cathedral, wiki: "St. Joseph's Cathedral, Hanoi", at: [21.0287, 105.8489], area: Hoan Kiem, kind: worship, minutes: 20, fee: 0, indoor: false, kids: false, note: "A Gothic front of 1886, faced by stalls serving iced lemon tea." }
  - { name: Vietnamese Women's Museum, wiki: Vietnamese Women's Museum, at: [21.0234, 105.8516], area: French Quarter, kind: museum, minutes: 70, hours: "08:00-17:00", fee: 40000, indoor: true, kids: false, note: "Marriage customs, street vendors' lives and women in the wars." }
  - { name: One Pillar Pagoda, wiki: One Pillar Pagoda, at: [21.0359, 105.8336], area: Ba Dinh, kind: worship, minutes: 15, hours: "07:00-18:00", indoor: false, kids: false, note: "A small shrine that rises from its pond like a lotus." }
  - { name: Ho Chi Minh's Stilt House, at: [21.0385, 105.8325], area: Ba Dinh, kind: museum, minutes: 45, hours: "08:00-11:00", closed: [mon], indoor: false, kids: false, best: morning, note: "Two plain rooms by a carp pond behind the Presidential Palace." }
  - { name: Long Bien Bridge, wiki: Long Biên Bridge, at: [21.0434, 105.8589], area: Old Quarter, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: false, best: sunset, note: "A bomb-scarred iron railway bridge above banana fields; the footway is narrow." }
  - { name: Dong Xuan Market, wiki: Đồng Xuân Market, at: [21.0382, 105.8497], area: Old Quarter, kind: market, minutes: 35, hours: "07:00-18:00", fee: 0, indoor: true, kids: false, note: "Wholesale fabric and dried goods, with a food alley alongside." }
  - { name: Fine Arts Museum, wiki: Vietnam National Museum of Fine Arts, at: [21.0307, 105.837], area: Dong Da, kind: gallery, minutes: 70, hours: "08:30-17:00", closed: [mon], fee: 40000, indoor: true, kids: false, note: "Lacquer and silk painting and wooden temple statues." }
foodAreas:
  - { name: the Old Quarter, at: [21.034, 105.8505], note: "Pho, bun cha and turmeric fish with dill." }
  - { name: Ta Hien, at: [21.0347, 105.8521], only: dinner, note: "Draught beer and grills on low stools." }
  - { name: the French Quarter, at: [21.022, 105.8525], note: "Villa restaurants and eel noodle shops." }
  - { name: Truc Bach, at: [21.046, 105.841], note: "Fresh pho rolls and hotpot by the lake." }
  - { name: Tong Duy Tan, at: [21.0297, 105.8435], note: "Herbal chicken and fried rice until late." }
  - { name: Nghia Tan, at: [21.044, 105.7935], note: "Student snacks around the market near the ethnology museum." }
dayTrips:
  - { name: Ninh Binh, wiki: Tràng An Scenic Landscape Complex, at: [20.253, 105.918], mode: bus, travelMinutes: 120, minutes: 330, fare: 450000, fee: 400000, closed: [], note: "A rowing boat through caves at Trang An, then the steps at Hang Mua." }
  - { name: Ha Long Bay, wiki: Hạ Long Bay, at: [20.91, 107.05], mode: bus, travelMinutes: 165, minutes: 300, fare: 600000, fee: 900000, closed: [], note: "A day cruise among limestone islands; storms can cancel sailings." }
  - { name: Bat Trang, wiki: Bát Tràng, at: [20.977, 105.913], mode: bus, travelMinutes: 50, minutes: 180, fare: 20000, fee: 0, closed: [], note: "A pottery village where you can try the wheel." }
tips:
  - "Cross roads at a slow, steady pace so that motorbikes can steer around you."
  - "Book cars through Grab or Xanh SM to avoid rigged meters."
  - "The 20,000 and 500,000 dong notes are both blue, so check before paying."
  - "Train Street is a live railway that police often close, so respect the barriers."
  - "Winters are damp and can drop to 10 °C, often with heavy smog."
  - "Many shops and kitchens shut for up to a week at Tet."
