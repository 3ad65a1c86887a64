name: Kathmandu
country: NP
center: [27.7172, 85.324]
timeZone: Asia/Kathmandu
currency: NPR
airports: [KTM]
getAround: taxi
base: { name: Thamel, at: [27.715, 85.3105] }
costs: { lunch: 600, dinner: 1300, transitRide: 30, taxiKm: 80, room: 6500 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Boudhanath, wiki: Boudhanath, at: [27.7215, 85.362], area: Boudha, kind: worship, minutes: 90, hours: "06:00-20:00", fee: 400, indoor: false, kids: true, best: sunset, note: "Join Tibetan pilgrims circling the great white stupa at dusk." }
  - { name: Swayambhunath, wiki: Swayambhunath, at: [27.7149, 85.2904], area: Swayambhu, kind: worship, minutes: 90, hours: "06:00-19:00", fee: 200, indoor: false, kids: true, best: morning, note: "365 steps climb past monkeys to a stupa with painted eyes." }
  - { name: Kathmandu Durbar Square, wiki: Kathmandu Durbar Square, at: [27.7043, 85.307], area: Old Town, kind: square, minutes: 110, hours: "07:00-19:00", fee: 1000, indoor: false, kids: false, note: "Tiered temples, the old palace and the courtyard of the living goddess." }
  - { name: Patan Durbar Square, wiki: Patan Durbar Square, at: [27.6733, 85.325], area: Patan, kind: square, minutes: 80, hours: "07:00-19:00", fee: 1000, indoor: false, kids: false, note: "Newar temples in brick and stone facing the Malla kings' palace." }
  - { name: Pashupatinath Temple, wiki: Pashupatinath Temple, at: [27.7105, 85.3487], area: Pashupati, kind: worship, minutes: 100, hours: "06:00-19:00", fee: 1000, indoor: false, kids: false, note: "Shrines and cremation ghats; only Hindus may enter the main temple." }
  - { name: Bhaktapur Durbar Square, wiki: Bhaktapur Durbar Square, at: [27.6721, 85.4283], area: Bhaktapur, kind: square, minutes: 110, hours: "07:00-19:00", indoor: false, kids: false, note: "The Golden Gate and 55-window palace, in a town paved with brick." }
  - { name: Patan Museum, wiki: Patan Museum, at: [27.6735, 85.3254], area: Patan, kind: museum, minutes: 75, hours: "10:30-16:30", ticketWith: Patan Durbar Square, indoor: true, kids: false, note: "Gilded bronzes with clear guides to recognising each god." }
  - { name: Nyatapola Temple, wiki: Nyatapola Temple, at: [27.6714, 85.4293], area: Bhaktapur, kind: worship, minutes: 45, ticketWith: Bhaktapur Durbar Square, indoor: false, kids: true, note: "Five roofs above a stair of stone guardians, near Pottery Square." }
  - { name: Thamel, wiki: Thamel, at: [27.715, 85.3105], area: Thamel, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: evening, note: "Lanes of trekking gear, bookshops and live-music bars." }
  - { name: Garden of Dreams, wiki: Garden of Dreams, at: [27.7142, 85.3145], area: Thamel, kind: garden, minutes: 45, hours: "09:00-18:00", fee: 400, indoor: false, kids: true, note: "A walled 1920s garden of pavilions and lawns." }
  - { name: Asan Bazaar, wiki: "Asan, Kathmandu", at: [27.7076, 85.3122], area: Old Town, kind: market, minutes: 50, hours: "08:00-19:00", fee: 0, indoor: false, kids: false, note: "Six lanes of spice, brass and bead sellers meet at a small temple." }
  - { name: Golden Temple, wiki: Hiranya Varna Mahavihar, at: [27.6752, 85.3246], area: Patan, kind: worship, minutes: 30, hours: "08:00-18:00", indoor: false, kids: false, note: "A monastery court sheathed in gilt metal; leave leather at the door." }
  - { name: Changu Narayan, wiki: Changu Narayan Temple, at: [27.7163, 85.4279], area: Bhaktapur, kind: worship, minutes: 70, hours: "07:00-18:00", indoor: false, kids: false, note: "A ridge-top Vishnu temple with a fifth-century inscription." }
  - { name: Kopan Monastery, wiki: Kopan Monastery, at: [27.7425, 85.3643], area: Boudha, kind: worship, minutes: 60, indoor: false, kids: false, note: "A hilltop teaching monastery; check its visiting days before going." }
  - { name: Narayanhiti Palace Museum, wiki: Narayanhiti Palace, at: [27.715, 85.318], area: Thamel, kind: palace, minutes: 70, hours: "11:00-15:00", closed: [tue, wed], indoor: true, kids: false, note: "The last kings' 1960s state rooms and the site of the 2001 massacre." }
  - { name: Budhanilkantha Temple, wiki: Budhanilkantha Temple, at: [27.7781, 85.3623], area: Budhanilkantha, kind: worship, minutes: 35, hours: "06:00-18:00", fee: 0, indoor: false, kids: false, best: morning, note: "A five-metre stone Vishnu sleeps on serpents in a pool." }
  - { name: Chandragiri Hills, wiki: Chandragiri Hills, at: [27.6865, 85.214], area: Chandragiri, kind: viewpoint, minutes: 160, hours: "09:00-17:00", indoor: false, kids: true, best: morning, note: "A cable car to 2,550 m, with a Himalayan panorama on clear days." }
foodAreas:
  - { name: Thamel, at: [27.715, 85.3105], note: "Momos, Thakali dal bhat and bakeries." }
  - { name: Boudha, at: [27.7215, 85.3612], note: "Tibetan noodle soup on rooftops around the stupa." }
  - { name: Patan, at: [27.6738, 85.3245], note: "Newar lentil cakes, spiced buffalo and beaten rice." }
  - { name: Bhaktapur, at: [27.6712, 85.4292], note: "Newar platters and juju dhau yoghurt in clay bowls." }
  - { name: Freak Street, at: [27.7025, 85.3078], note: "Old travellers' cafés just off Durbar Square." }
dayTrips:
  - { name: Nagarkot, wiki: Nagarkot, at: [27.717, 85.52], mode: car, travelMinutes: 90, minutes: 210, fare: 3500, closed: [], note: "Ridge views of the Himalaya, clearest at dawn from October to March." }
  - { name: Namo Buddha, wiki: Namo Buddha, at: [27.571, 85.583], mode: car, travelMinutes: 110, minutes: 240, fare: 4000, fee: 0, closed: [], note: "A hilltop monastery, easily paired with the old town of Panauti." }
  - { name: Bungamati and Khokana, wiki: Bungamati, at: [27.629, 85.303], mode: car, travelMinutes: 45, minutes: 180, fare: 1500, closed: [], note: "Villages of woodcarvers and mustard-oil presses." }
tips:
  - "Walk clockwise around stupas and prayer wheels."
  - "Do not photograph mourners or cremations at close range."
  - "Carry rupees, since entry booths and taxis rarely take cards."
  - "Use Pathao or inDrive, or agree the taxi fare before getting in."
  - "Drink only treated water, and bring a mask for dust in the dry months."
  - "Leave a spare day after mountain flights, which weather often cancels."
  - "Stay away from demonstrations, which can bring curfews at short notice."
