name: Phuket
country: TH
center: [7.8804, 98.3923]
timeZone: Asia/Bangkok
currency: THB
airports: [HKT]
getAround: taxi
base: { name: Phuket Old Town, at: [7.8848, 98.389] }
costs: { lunch: 220, dinner: 600, transitRide: 50, taxiKm: 25, room: 2800 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Phuket Old Town, at: [7.8848, 98.389], area: Old Town, kind: neighbourhood, minutes: 100, fee: 0, indoor: false, kids: true, note: "Tin merchants' shophouses along Thalang Road and Soi Romanee." }
  - { name: Wat Chalong, wiki: Wat Chalong, at: [7.8468, 98.3369], area: Chalong, kind: worship, minutes: 50, hours: "08:00-17:00", fee: 0, indoor: false, kids: true, note: "The island's main temple; climb the relic tower and expect firecrackers." }
  - { name: Kata Beach, wiki: Kata Beach, at: [7.8205, 98.2975], area: Kata and Karon, kind: beach, minutes: 180, fee: 0, indoor: false, kids: true, note: "Calm swimming from November to April and beginners' surf in the monsoon." }
  - { name: Promthep Cape, at: [7.762, 98.3055], area: Rawai, kind: viewpoint, minutes: 50, fee: 0, indoor: false, kids: false, best: sunset, note: "The southern headland; come early to park before sunset." }
  - { name: Nai Harn Beach, at: [7.777, 98.305], area: Rawai, kind: beach, minutes: 150, fee: 0, indoor: false, kids: true, note: "A bay backed by casuarinas and a lake, with few buildings." }
  - { name: Karon Viewpoint, at: [7.7973, 98.3022], area: Kata and Karon, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, note: "A roadside pavilion that looks north along three bays." }
  - { name: Patong Beach, wiki: Patong, at: [7.896, 98.2955], area: Patong, kind: beach, minutes: 120, fee: 0, indoor: false, kids: false, note: "The busiest beach, with boat rides, parasails and shops behind it." }
  - { name: Bangla Road, at: [7.8933, 98.2975], area: Patong, kind: street, minutes: 60, hours: "19:00-23:59", fee: 0, indoor: false, kids: false, best: evening, note: "A car-free strip of loud bars for adults; check prices before ordering." }
  - { name: Sunday Walking Street, at: [7.8847, 98.3905], area: Old Town, kind: market, minutes: 80, hours: "16:00-22:00", closed: [mon, tue, wed, thu, fri, sat], fee: 0, indoor: false, kids: true, best: evening, note: "Thalang Road fills with food stalls, crafts and musicians." }
  - { name: Karon Beach, wiki: Karon Beach, at: [7.844, 98.2935], area: Kata and Karon, kind: beach, minutes: 130, fee: 0, indoor: false, kids: false, note: "Three kilometres of squeaky sand, with strong rip currents in the monsoon." }
  - { name: Phuket Elephant Sanctuary, at: [8.02, 98.396], area: Thalang, kind: nature, minutes: 200, hours: "09:30-17:00", indoor: false, kids: true, note: "Watch retired elephants from a walkway, without riding or bathing; book ahead." }
  - { name: Freedom Beach, at: [7.875, 98.2755], area: Patong, kind: beach, minutes: 150, hours: "09:00-17:00", indoor: false, kids: false, months: [1, 2, 3, 4, 11, 12], note: "A white cove at the foot of a steep forest path." }
  - { name: Thai Hua Museum, at: [7.8855, 98.3868], area: Old Town, kind: museum, minutes: 45, hours: "09:00-17:00", fee: 200, indoor: true, kids: false, note: "A Chinese school that tells how Hokkien miners shaped the town." }
  - { name: Khao Rang, at: [7.893, 98.38], area: Old Town, kind: viewpoint, minutes: 40, fee: 0, indoor: false, kids: false, best: sunset, note: "A hilltop terrace over the town; keep away from the monkeys." }
  - { name: Surin Beach, at: [7.9755, 98.278], area: Surin, kind: beach, minutes: 130, fee: 0, indoor: false, kids: true, note: "Clear water in the dry season, with snorkelling by the rocks." }
  - { name: Jui Tui Shrine, at: [7.8832, 98.3835], area: Old Town, kind: worship, minutes: 25, hours: "08:00-20:00", fee: 0, indoor: false, kids: false, note: "The Taoist shrine at the heart of the autumn Vegetarian Festival." }
  - { name: Phuket Aquarium, at: [7.802, 98.4075], area: Cape Panwa, kind: aquarium, minutes: 70, hours: "08:30-16:30", indoor: true, kids: true, note: "A small research aquarium with a turtle nursery." }
foodAreas:
  - { name: Phuket Old Town, at: [7.8848, 98.389], note: "Hokkien noodles, braised pork belly and crab curry." }
  - { name: Rawai, at: [7.775, 98.3285], note: "Buy seafood at the pier stalls and have it cooked across the lane." }
  - { name: Kata, at: [7.8215, 98.301], note: "Grills and beach terraces." }
  - { name: Patong, at: [7.891, 98.3015], note: "Banzaan market's stalls and seafood halls." }
  - { name: Chalong, at: [7.823, 98.342], note: "Southern curries and fish near the pier." }
  - { name: Bang Tao, at: [7.983, 98.293], note: "Roti, chicken biryani and beach restaurants." }
dayTrips:
  - { name: Phang Nga Bay, wiki: Phang Nga Bay, at: [8.2745, 98.501], mode: ferry, travelMinutes: 110, minutes: 270, fare: 2000, fee: 300, closed: [], essential: true, note: "Canoe into limestone lagoons and stop at James Bond Island." }
  - { name: Phi Phi Islands, wiki: Phi Phi Islands, at: [7.74, 98.77], mode: ferry, travelMinutes: 110, minutes: 270, fare: 1800, fee: 400, closed: [], note: "Cliffs and snorkelling; Maya Bay usually closes in August and September." }
  - { name: Racha Yai, at: [7.606, 98.366], mode: ferry, travelMinutes: 50, minutes: 300, fare: 1500, fee: 0, closed: [], note: "Clear bays for snorkelling, by speedboat from Chalong." }
tips:
  - "Never swim under red flags, as west-coast rip currents kill people from May to October."
  - "Taxis cost far more than in Bangkok, so compare Grab and Bolt first."
  - "The Smart Bus links the airport with the west-coast beaches down to Rawai."
  - "Riding a scooter needs a motorcycle licence, an international permit and a helmet."
  - "Never leave your passport as a rental deposit, and film any scooter or jet ski first."
  - "Check that the Big Buddha is open before driving up, as it has been shut after landslides."
