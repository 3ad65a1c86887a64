name: Mumbai
aliases: [Bombay]
country: IN
center: [18.94, 72.8353]
timeZone: Asia/Kolkata
currency: INR
airports: [BOM, NMI]
getAround: taxi
base: { name: Colaba, at: [18.9225, 72.832] }
costs: { lunch: 600, dinner: 1500, transitRide: 20, taxiKm: 22, room: 9500 }
meals: { lunch: "13:30", dinner: "21:00" }
sights:
  - { name: Gateway of India, wiki: Gateway of India, at: [18.922, 72.8347], area: Colaba, kind: landmark, minutes: 35, fee: 0, indoor: false, kids: true, best: morning, note: "A basalt arch on the harbour, facing the Taj Mahal Palace hotel." }
  - { name: Chhatrapati Shivaji Terminus, wiki: Chhatrapati Shivaji Terminus, at: [18.9398, 72.8355], area: Fort, kind: landmark, minutes: 35, fee: 0, indoor: false, kids: false, note: "A working Gothic station covered in carved animals, lit at night." }
  - { name: Elephanta Caves, wiki: Elephanta Caves, at: [18.9633, 72.9314], area: Elephanta, kind: ruins, minutes: 270, hours: "09:00-17:30", closed: [mon], fee: 600, indoor: false, kids: false, best: morning, months: [1, 2, 3, 4, 5, 9, 10, 11, 12], ferry: true, note: "An hour by boat and 120 steps lead to a rock-cut, three-headed Shiva." }
  - { name: Marine Drive, wiki: "Marine Drive, Mumbai", at: [18.944, 72.823], area: Marine Drive, kind: street, minutes: 55, fee: 0, indoor: false, kids: true, best: sunset, note: "Sit on the sea wall opposite a curve of art deco flats." }
  - { name: CSMVS Museum, wiki: Chhatrapati Shivaji Maharaj Vastu Sangrahalaya, at: [18.9269, 72.8326], area: Fort, kind: museum, minutes: 120, hours: "10:15-18:00", indoor: true, kids: true, note: "Sculpture and miniatures under a dome, with a children's wing." }
  - { name: Mani Bhavan, wiki: Mani Bhavan, at: [18.9598, 72.8114], area: Malabar Hill, kind: museum, minutes: 50, hours: "09:30-18:00", indoor: true, kids: false, note: "Gandhi's Bombay room, his letters and scenes of his life in miniature." }
  - { name: Haji Ali Dargah, wiki: Haji Ali Dargah, at: [18.9827, 72.8089], area: Mahalaxmi, kind: worship, minutes: 60, hours: "06:00-21:00", fee: 0, indoor: false, kids: false, note: "A saint's tomb at the end of a causeway that floods at high tide." }
  - { name: Kala Ghoda, wiki: Kala Ghoda, at: [18.9283, 72.8318], area: Fort, kind: neighbourhood, minutes: 60, hours: "11:00-19:00", fee: 0, indoor: false, kids: false, note: "Galleries, a blue synagogue and cafés in Victorian lanes." }
  - { name: Dhobi Ghat, wiki: Mahalaxmi Dhobi Ghat, at: [18.9825, 72.825], area: Mahalaxmi, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, best: morning, note: "Look down on the open-air laundry from the deck by Mahalaxmi station." }
  - { name: Crawford Market, wiki: Crawford Market, at: [18.9474, 72.8347], area: Fort, kind: market, minutes: 50, hours: "11:00-20:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Fruit and spices in an 1869 hall, with cloth bazaars to the north." }
  - { name: Banganga Tank, wiki: Banganga Tank, at: [18.9455, 72.7936], area: Malabar Hill, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: false, note: "A stepped sacred pool ringed by small temples below the tower blocks." }
  - { name: Bhau Daji Lad Museum, wiki: Dr. Bhau Daji Lad Museum, at: [18.979, 72.8348], area: Byculla, kind: museum, minutes: 65, hours: "10:00-17:30", closed: [wed], indoor: true, kids: true, note: "Maps and clay models of old Bombay in a gilded Victorian hall." }
  - { name: Chowpatty Beach, wiki: Girgaon Chowpatty, at: [18.954, 72.813], area: Marine Drive, kind: beach, minutes: 45, fee: 0, indoor: false, kids: true, best: evening, note: "Come for bhel puri and kulfi; the water is not for swimming." }
  - { name: Colaba Causeway, wiki: Colaba Causeway, at: [18.921, 72.8305], area: Colaba, kind: market, minutes: 50, hours: "11:00-21:00", fee: 0, indoor: false, kids: false, note: "Pavement stalls of bangles and cottons between old cafés." }
  - { name: Oval Maidan, wiki: Oval Maidan, at: [18.9295, 72.8285], area: Fort, kind: park, minutes: 30, fee: 0, indoor: false, kids: false, note: "Cricket between the Gothic High Court and a row of art deco blocks." }
  - { name: Bandra Fort, wiki: Castella de Aguada, at: [19.0418, 72.8184], area: Bandra, kind: viewpoint, minutes: 50, hours: "06:00-18:00", fee: 0, indoor: false, kids: false, best: sunset, note: "Portuguese walls that face the Sea Link, below Mount Mary church." }
  - { name: Siddhivinayak Temple, wiki: "Siddhivinayak Temple, Mumbai", at: [19.0169, 72.8304], area: Prabhadevi, kind: worship, minutes: 50, hours: "06:00-21:00", fee: 0, indoor: true, kids: false, note: "The city's favourite Ganesha shrine; queues are longest on Tuesday." }
foodAreas:
  - { name: Colaba, at: [18.9225, 72.832], note: "Kebab rolls and long-running cafés." }
  - { name: Fort, at: [18.932, 72.8335], note: "Parsi dishes and coastal seafood." }
  - { name: Chowpatty, at: [18.955, 72.8135], note: "Pav bhaji, chaat and Gujarati thalis." }
  - { name: Mohammed Ali Road, at: [18.9555, 72.8325], only: dinner, note: "Kebabs and malpua, busiest during Ramadan." }
  - { name: Bandra, at: [19.06, 72.8295], note: "Bakeries, Goan kitchens and new restaurants." }
  - { name: Lower Parel, at: [18.995, 72.825], note: "Restaurants in former cotton mills." }
dayTrips:
  - { name: Kanheri Caves, wiki: Kanheri Caves, at: [19.2083, 72.9061], mode: car, travelMinutes: 95, minutes: 210, fare: 1200, fee: 400, closed: [mon], note: "Over a hundred Buddhist caves in the forest of Sanjay Gandhi National Park." }
  - { name: Karla Caves, wiki: Karla Caves, at: [18.7833, 73.4704], mode: car, travelMinutes: 140, minutes: 210, fare: 3000, fee: 300, closed: [], note: "A 2,000-year-old rock-cut prayer hall near Lonavala." }
  - { name: Alibag, wiki: Alibag, at: [18.641, 72.872], mode: ferry, travelMinutes: 110, minutes: 270, fare: 700, fee: 0, closed: [], note: "Beaches and a tidal fort; small ferries stop in the monsoon." }
  - { name: Matheran, wiki: Matheran, at: [18.9866, 73.2679], mode: rail, travelMinutes: 170, minutes: 240, fare: 500, fee: 50, closed: [], note: "A car-free hill station with red paths to cliff viewpoints." }
tips:
  - "Black-and-yellow taxis run on the meter, and auto-rickshaws are not allowed in the south."
  - "Ride local trains only between about 11:00 and 16:00, when they are less crushed."
  - "The underground Aqua metro line links the airport with Fort and Churchgate."
  - "The monsoon from June to September can flood roads and stop boats."
  - "Check the tide before going to Haji Ali."
  - "Drink sealed or filtered water and pick busy stalls for street food."
