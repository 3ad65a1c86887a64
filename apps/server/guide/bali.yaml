name: Bali
aliases: [Ubud]
country: ID
center: [-8.5069, 115.2625]
timeZone: Asia/Makassar
currency: IDR
airports: [DPS]
getAround: car
base: { name: Ubud, at: [-8.5069, 115.2625] }
costs: { lunch: 90000, dinner: 220000, transitRide: 20000, taxiKm: 8000, room: 1200000 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Tegallalang Rice Terraces, at: [-8.4317, 115.2793], area: Tegallalang, kind: nature, minutes: 85, hours: "07:00-18:00", indoor: false, kids: true, best: morning, note: "Steep paths through stepped paddies; farmers ask small fees to cross." }
  - { name: Sacred Monkey Forest, wiki: Ubud Monkey Forest, at: [-8.5188, 115.2585], area: Ubud, kind: nature, minutes: 80, hours: "09:00-17:00", indoor: false, kids: true, note: "Macaques among mossy temples; put away food, glasses and phones." }
  - { name: Tirta Empul, wiki: Tirta Empul, at: [-8.4155, 115.3153], area: Tampaksiring, kind: worship, minutes: 80, hours: "08:00-18:00", fee: 75000, indoor: false, kids: false, best: morning, note: "Worshippers bathe under a row of spring spouts; visitors may join in a sarong." }
  - { name: Tanah Lot, wiki: Tanah Lot, at: [-8.6212, 115.0868], area: Tabanan, kind: worship, minutes: 90, hours: "07:00-19:00", indoor: false, kids: true, best: sunset, note: "A temple on a sea rock, which you can walk up to at low tide." }
  - { name: Ulun Danu Bratan, wiki: Pura Ulun Danu Bratan, at: [-8.2752, 115.1668], area: Bedugul, kind: worship, minutes: 70, hours: "07:00-18:00", indoor: false, kids: true, best: morning, note: "Tiered shrines on a crater lake; clouds usually gather by noon." }
  - { name: Jatiluwih Rice Terraces, at: [-8.37, 115.1315], area: Bedugul, kind: nature, minutes: 120, hours: "08:00-18:00", fee: 75000, indoor: false, kids: true, note: "Marked walks through a wide valley watered by the shared subak system." }
  - { name: Campuhan Ridge Walk, at: [-8.5035, 115.2547], area: Ubud, kind: nature, minutes: 70, fee: 0, indoor: false, kids: false, best: morning, note: "A paved path along a grassy ridge between two rivers, with no shade." }
  - { name: Ubud Palace, wiki: Ubud Palace, at: [-8.5068, 115.2627], area: Ubud, kind: palace, minutes: 25, hours: "08:00-18:00", fee: 0, indoor: false, kids: false, note: "Carved courtyards, with ticketed dance performances in the evening." }
  - { name: Besakih Temple, wiki: Besakih Temple, at: [-8.3739, 115.4522], area: Besakih, kind: worship, minutes: 120, hours: "08:00-18:00", fee: 150000, indoor: false, kids: false, note: "Bali's mother temple on Mount Agung; the ticket includes a guide and sarong." }
  - { name: Gunung Kawi, wiki: Gunung Kawi, at: [-8.4229, 115.3125], area: Tampaksiring, kind: ruins, minutes: 75, hours: "08:00-17:00", indoor: false, kids: false, note: "Eleventh-century shrines cut into a river cliff, some 300 steps down." }
  - { name: Goa Gajah, wiki: Goa Gajah, at: [-8.5234, 115.2871], area: Bedulu, kind: ruins, minutes: 50, hours: "08:00-17:00", fee: 50000, indoor: false, kids: true, note: "Enter a cave through a demon's mouth, beside excavated bathing pools." }
  - { name: Kintamani viewpoint, at: [-8.284, 115.365], area: Kintamani, kind: viewpoint, minutes: 60, indoor: false, kids: false, best: morning, note: "Crater-rim terraces at Penelokan facing Mount Batur and its lake." }
  - { name: Saraswati Temple, wiki: Pura Taman Saraswati, at: [-8.5059, 115.2615], area: Ubud, kind: worship, minutes: 25, hours: "08:00-17:00", indoor: false, kids: false, note: "A path between lotus ponds leads to a finely carved gate." }
  - { name: Taman Ayun, wiki: Pura Taman Ayun, at: [-8.5418, 115.1725], area: Mengwi, kind: worship, minutes: 45, hours: "08:00-18:00", indoor: false, kids: false, note: "A moated royal temple with a row of thatched towers." }
  - { name: Agung Rai Museum of Art, wiki: Agung Rai Museum of Art, at: [-8.523, 115.2645], area: Ubud, kind: gallery, minutes: 80, hours: "09:00-18:00", indoor: true, kids: false, note: "Balinese painting and Walter Spies, in pavilions around a garden." }
  - { name: Tegenungan Waterfall, wiki: Tegenungan Waterfall, at: [-8.5753, 115.289], area: Sukawati, kind: nature, minutes: 70, hours: "07:00-18:00", indoor: false, kids: true, note: "Steps lead down to a broad fall, which runs brown after rain." }
  - { name: Penglipuran, wiki: Penglipuran, at: [-8.4222, 115.359], area: Bangli, kind: neighbourhood, minutes: 70, hours: "08:00-18:00", fee: 50000, indoor: false, kids: true, note: "A car-free village street of matching gates beside a bamboo forest." }
  - { name: Sanur Beach, wiki: "Sanur, Bali", at: [-8.6834, 115.2667], area: Sanur, kind: beach, minutes: 150, fee: 0, indoor: false, kids: true, note: "Reef-sheltered water and a long path for cycling." }
  - { name: Ubud Art Market, at: [-8.5075, 115.263], area: Ubud, kind: market, minutes: 40, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "Baskets, sarongs and carvings; bargaining is expected." }
  - { name: Seminyak Beach, wiki: Seminyak, at: [-8.691, 115.157], area: Seminyak, kind: beach, minutes: 120, fee: 0, indoor: false, kids: false, best: sunset, note: "Surf lessons and sunset bars; swim only between the flags." }
foodAreas:
  - { name: central Ubud, at: [-8.5085, 115.264], note: "Suckling pig, crisp duck and nasi campur." }
  - { name: Tegallalang, at: [-8.4325, 115.279], only: lunch, note: "Warungs overlooking the terraces." }
  - { name: Kintamani, at: [-8.283, 115.363], only: lunch, note: "Lake fish and local coffee on the crater rim." }
  - { name: Sanur, at: [-8.685, 115.261], note: "Beach grills and the Sindhu night market." }
  - { name: Seminyak, at: [-8.684, 115.157], note: "Indonesian and international dining rooms." }
  - { name: Candikuning, at: [-8.281, 115.162], only: lunch, note: "Satay, meatball soup and strawberries near the lake." }
  - { name: Gianyar Night Market, at: [-8.542, 115.327], only: dinner, note: "Roast pork, spiced chicken and rice cakes." }
  - { name: Tanah Lot village, at: [-8.6195, 115.088], note: "Clifftop grills and coconut sweets." }
dayTrips:
  - { name: Uluwatu, wiki: Uluwatu Temple, at: [-8.8291, 115.0849], mode: car, travelMinutes: 120, minutes: 300, fare: 450000, fee: 210000, closed: [], note: "Cove beaches, a clifftop temple and the kecak chant at sunset." }
  - { name: Nusa Penida, wiki: Nusa Penida, at: [-8.751, 115.474], mode: ferry, travelMinutes: 130, minutes: 300, fare: 900000, fee: 25000, closed: [], note: "The Kelingking cliff view, by fast boat from Sanur and rough roads." }
  - { name: Tirta Gangga and Lempuyang, wiki: Tirta Gangga, at: [-8.412, 115.5872], mode: car, travelMinutes: 120, minutes: 270, fare: 450000, fee: 190000, closed: [], note: "A royal water garden and a temple gate that frames Mount Agung." }
tips:
  - "Pay the 150,000 rupiah tourist levy on the official Love Bali site."
  - "A car with a driver for the day is the practical way around, and 30 km can take 90 minutes."
  - "Wear a sarong in temples, and step around the offerings on pavements."
  - "For Nyepi, usually in March, the island and airport shut for 24 hours and everyone stays in."
  - "Get medical care at once for any monkey or dog bite, because rabies is present."
  - "Avoid cheap spirits and unlabelled arak, which can contain methanol."
