name: Taipei
aliases: [Taibei]
country: TW
center: [25.0375, 121.5637]
timeZone: Asia/Taipei
currency: TWD
airports: [TPE, TSA]
getAround: transit
base: { name: Zhongshan, at: [25.0525, 121.5205] }
costs: { lunch: 220, dinner: 550, transitRide: 25, taxiKm: 27, room: 3600 }
meals: { lunch: "12:00", dinner: "18:30" }
sights:
  - { name: National Palace Museum, wiki: National Palace Museum, at: [25.1023, 121.5485], area: Shilin, kind: museum, minutes: 170, hours: "09:00-17:00", closed: [mon], fee: 350, indoor: true, kids: false, note: "Imperial jade, bronzes and scrolls from Beijing; start on the top floor." }
  - { name: Taipei 101, wiki: Taipei 101, at: [25.0339, 121.5645], area: Xinyi, kind: viewpoint, minutes: 80, hours: "11:00-21:00", fee: 600, indoor: true, kids: true, note: "The 89th-floor deck also shows the 660-tonne ball that steadies the tower." }
  - { name: Chiang Kai-shek Memorial Hall, wiki: Chiang Kai-shek Memorial Hall, at: [25.0346, 121.5218], area: Zhongzheng, kind: landmark, minutes: 70, hours: "09:00-18:00", fee: 0, indoor: false, kids: true, note: "A white hall over Liberty Square, with exhibitions on the man and on martial law." }
  - { name: Longshan Temple, wiki: Bangka Lungshan Temple, at: [25.0372, 121.4999], area: Wanhua, kind: worship, minutes: 40, hours: "06:00-21:30", fee: 0, indoor: false, kids: false, note: "Carved dragon columns and crowds chanting at the morning and evening services." }
  - { name: Elephant Mountain, at: [25.0273, 121.5765], area: Xinyi, kind: viewpoint, minutes: 90, fee: 0, indoor: false, kids: false, best: sunset, note: "Twenty minutes of steep steps to boulders that face Taipei 101." }
  - { name: Raohe Street Night Market, wiki: Raohe Street Night Market, at: [25.0503, 121.575], area: Songshan, kind: market, minutes: 80, hours: "17:00-23:00", fee: 0, indoor: false, kids: true, best: evening, note: "One straight street of stalls; queue for pepper buns at the temple end." }
  - { name: Dihua Street, wiki: Dihua Street, at: [25.056, 121.51], area: Dadaocheng, kind: street, minutes: 80, hours: "10:00-18:00", fee: 0, indoor: false, kids: false, note: "Merchants' shophouses selling tea, herbs, dried fruit and crafts." }
  - { name: Shilin Night Market, wiki: Shilin Night Market, at: [25.088, 121.5243], area: Shilin, kind: market, minutes: 90, hours: "17:00-23:59", fee: 0, indoor: false, kids: true, best: evening, note: "Fried chicken, oyster omelettes and games; get off at Jiantan station." }
  - { name: Ximending, wiki: Ximending, at: [25.043, 121.507], area: Wanhua, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, best: evening, note: "Pedestrian streets of teen fashion, buskers and bubble tea." }
  - { name: Beitou Thermal Valley, at: [25.1378, 121.5117], area: Beitou, kind: nature, minutes: 35, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "A steaming green sulphur pool, far too hot to touch." }
  - { name: Maokong Gondola, wiki: Maokong Gondola, at: [24.996, 121.5763], area: Maokong, kind: viewpoint, minutes: 170, hours: "09:00-21:00", closed: [mon], indoor: false, kids: true, note: "A 4 km cable car to tea farms and teahouses; it stops in storms." }
  - { name: Dalongdong Baoan Temple, wiki: Dalongdong Baoan Temple, at: [25.0731, 121.5155], area: Yuanshan, kind: worship, minutes: 40, hours: "06:30-21:00", fee: 0, indoor: false, kids: false, note: "Carefully restored murals and roof figures, dedicated to a god of medicine." }
  - { name: Huashan 1914 Creative Park, wiki: Huashan 1914 Creative Park, at: [25.0441, 121.5294], area: Zhongzheng, kind: neighbourhood, minutes: 70, hours: "11:00-21:00", fee: 0, indoor: false, kids: true, note: "A former winery used for design shops and pop-up exhibitions." }
  - { name: Yangmingshan, wiki: Yangmingshan National Park, at: [25.176, 121.5475], area: Yangmingshan, kind: nature, minutes: 240, fee: 0, indoor: false, kids: false, best: morning, note: "Take the park bus to Xiaoyoukeng's steam vents and Qingtiangang's grassland." }
  - { name: Tamsui Old Street, wiki: Tamsui Old Street, at: [25.1697, 121.44], area: Tamsui, kind: street, minutes: 90, fee: 0, indoor: false, kids: true, best: sunset, note: "A river promenade of snack stalls at the end of the red line." }
  - { name: Beitou Hot Spring Museum, wiki: Beitou Hot Spring Museum, at: [25.1366, 121.5071], area: Beitou, kind: museum, minutes: 40, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: true, note: "A Japanese public bathhouse of 1913 with a tiled pool and tatami hall." }
  - { name: Taipei Confucius Temple, wiki: Taipei Confucius Temple, at: [25.0728, 121.5166], area: Yuanshan, kind: worship, minutes: 35, hours: "08:30-21:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "Calm courts without statues, with displays on the six Confucian arts." }
  - { name: Songshan Cultural and Creative Park, wiki: Songshan Cultural and Creative Park, at: [25.0438, 121.5606], area: Xinyi, kind: neighbourhood, minutes: 70, hours: "10:00-18:00", fee: 0, indoor: false, kids: false, note: "A 1937 tobacco factory with a design museum and courtyard garden." }
  - { name: Taipei Zoo, wiki: Taipei Zoo, at: [24.9983, 121.581], area: Maokong, kind: zoo, minutes: 200, hours: "09:00-17:00", closed: [mon], fee: 100, indoor: false, kids: true, note: "Pangolins, Formosan black bears and pandas; ride up and walk down." }
  - { name: Yongkang Street, at: [25.0325, 121.5297], area: Daan, kind: street, minutes: 55, fee: 0, indoor: false, kids: false, note: "Dumplings, mango ice and teaware shops in leafy lanes." }
  - { name: Bopiliao Historic Block, wiki: Bopiliao Historic Block, at: [25.0368, 121.5022], area: Wanhua, kind: street, minutes: 35, hours: "09:00-18:00", closed: [mon], fee: 0, indoor: false, kids: true, note: "A preserved lane of Qing and Japanese-era brick arcades." }
  - { name: Fort San Domingo, wiki: Fort Santo Domingo, at: [25.1754, 121.4329], area: Tamsui, kind: castle, minutes: 60, hours: "09:30-17:00", fee: 80, indoor: false, kids: true, note: "A red Dutch fort and the British consul's house above the river mouth." }
  - { name: Ningxia Night Market, wiki: Ningxia Night Market, at: [25.056, 121.5153], area: Dadaocheng, kind: market, minutes: 60, hours: "17:30-23:30", fee: 0, indoor: false, kids: false, best: evening, note: "A short market given over to food, known for taro balls and oyster omelettes." }
  - { name: Taipei Fine Arts Museum, wiki: Taipei Fine Arts Museum, at: [25.0725, 121.5247], area: Yuanshan, kind: gallery, minutes: 90, hours: "09:30-17:30", closed: [mon], fee: 30, indoor: true, kids: false, note: "Taiwanese modern art in stacked white galleries under the flight path." }
  - { name: "228 Peace Memorial Park", wiki: "228 Peace Memorial Park", at: [25.0415, 121.515], area: Zhongzheng, kind: park, minutes: 45, fee: 0, indoor: false, kids: false, note: "Pavilions and a memorial to those killed in the 1947 crackdown." }
  - { name: National Taiwan Museum, wiki: National Taiwan Museum, at: [25.0428, 121.515], area: Zhongzheng, kind: museum, minutes: 75, hours: "09:30-17:00", closed: [mon], fee: 30, indoor: true, kids: true, note: "Indigenous cultures and wildlife; the ticket includes dinosaurs across the road." }
  - { name: Red House, wiki: Red House Theater, at: [25.0421, 121.5068], area: Wanhua, kind: landmark, minutes: 30, hours: "11:00-20:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "An octagonal market of 1908 with craft stalls and gay bars behind it." }
  - { name: Daan Forest Park, wiki: Daan Forest Park, at: [25.03, 121.5358], area: Daan, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, note: "Shaded paths, a large playground and a pond of nesting egrets." }
  - { name: Martyrs' Shrine, wiki: National Revolutionary Martyrs' Shrine, at: [25.0796, 121.5328], area: Yuanshan, kind: landmark, minutes: 40, hours: "09:00-17:00", fee: 0, indoor: false, kids: true, note: "The guard changes on the hour with a slow march and rifle drill." }
  - { name: Lin An Tai Historical House, wiki: Lin An Tai Historical House and Museum, at: [25.0718, 121.5303], area: Yuanshan, kind: garden, minutes: 45, hours: "09:00-17:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "A Fujian-style courtyard house moved here brick by brick." }
  - { name: Dadaocheng Wharf, wiki: Dadaocheng Wharf, at: [25.0566, 121.5076], area: Dadaocheng, kind: viewpoint, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "Container bars and bicycle hire on the river, facing the sunset." }
  - { name: Xiahai City God Temple, wiki: Taipei Xia-Hai City God Temple, at: [25.0556, 121.5101], area: Dadaocheng, kind: worship, minutes: 20, hours: "07:00-19:00", fee: 0, indoor: true, kids: false, note: "A tiny temple where single people petition the matchmaker god." }
  - { name: Xingtian Temple, wiki: Xingtian Temple, at: [25.063, 121.5338], area: Zhongshan, kind: worship, minutes: 30, hours: "06:00-22:00", fee: 0, indoor: false, kids: false, note: "Volunteers in blue robes give blessings at this temple to Guan Yu." }
  - { name: Shilin Official Residence, wiki: Shilin Official Residence, at: [25.0935, 121.531], area: Shilin, kind: garden, minutes: 60, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "The Chiangs' rose and orchid gardens are free; the house has its own ticket." }
  - { name: Museum of Contemporary Art, wiki: Museum of Contemporary Art Taipei, at: [25.0507, 121.519], area: Zhongshan, kind: gallery, minutes: 60, hours: "10:00-18:00", closed: [mon], fee: 100, indoor: true, kids: false, note: "Video and installation art in a Japanese-era school." }
  - { name: Ciyou Temple, wiki: Ciyou Temple, at: [25.0512, 121.5777], area: Songshan, kind: worship, minutes: 25, hours: "06:00-22:00", fee: 0, indoor: false, kids: false, note: "Six storeys of shrines to Mazu at the gate of Raohe market." }
  - { name: Treasure Hill, wiki: Treasure Hill, at: [25.0106, 121.5325], area: Gongguan, kind: neighbourhood, minutes: 55, hours: "11:00-18:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "A self-built veterans' hillside settlement shared with artists' studios." }
  - { name: Railway Department Park, at: [25.049, 121.5113], area: Dadaocheng, kind: museum, minutes: 70, hours: "09:30-17:00", closed: [mon], fee: 100, indoor: true, kids: true, note: "The colonial railway headquarters, with a large working model of old Taipei." }
  - { name: Taipei Botanical Garden, wiki: Taipei Botanical Garden, at: [25.032, 121.5095], area: Zhongzheng, kind: garden, minutes: 50, hours: "06:00-20:00", fee: 0, indoor: false, kids: true, note: "Palm and fern collections around a lotus pond that flowers in summer." }
  - { name: Guandu Temple, wiki: Guandu Temple, at: [25.1178, 121.464], area: Beitou, kind: worship, minutes: 50, hours: "07:00-19:00", fee: 0, indoor: false, kids: false, note: "A Mazu temple with a shrine tunnel through the hill to a river view." }
  - { name: Four Four South Village, at: [25.0314, 121.5619], area: Xinyi, kind: neighbourhood, minutes: 30, fee: 0, indoor: false, kids: false, note: "Low military family houses kept at the foot of Taipei 101." }
  - { name: Lin Family Mansion and Garden, wiki: Lin Family Mansion and Garden, at: [25.011, 121.4546], area: Banqiao, kind: garden, minutes: 70, hours: "09:00-17:00", fee: 80, indoor: false, kids: false, note: "A merchant clan's Qing garden of pavilions, ponds and shaped windows." }
foodAreas:
  - { name: Yongkang Street, at: [25.0325, 121.5297], note: "Soup dumplings, beef noodles and scallion pancakes." }
  - { name: Raohe Night Market, at: [25.0503, 121.575], only: dinner, note: "Pepper buns and herbal pork-rib soup." }
  - { name: Shilin, at: [25.0885, 121.525], note: "Noodle shops by day and the big market after five." }
  - { name: Ningxia Night Market, at: [25.056, 121.5153], only: dinner, note: "Oyster omelettes, chicken rice and taro balls." }
  - { name: Ximending, at: [25.0435, 121.5075], note: "Thin noodles in broth, hotpot and shaved ice." }
  - { name: Dadaocheng, at: [25.057, 121.5105], only: lunch, note: "Fish-ball soup and sticky rice around Yongle Market." }
  - { name: Xinyi, at: [25.036, 121.566], note: "Mall food halls and dumpling houses." }
  - { name: Tamsui, at: [25.1697, 121.44], note: "Stuffed tofu, fish balls and iron eggs." }
  - { name: Beitou, at: [25.1355, 121.502], note: "Ramen and beef noodles below the springs." }
  - { name: Maokong, at: [24.9685, 121.588], note: "Dishes cooked with tea on hillside terraces." }
  - { name: Dalongdong, at: [25.0715, 121.516], note: "Pork rice and noodle stalls near the two temples." }
dayTrips:
  - { name: Jiufen, wiki: Jiufen, at: [25.1097, 121.8452], mode: bus, travelMinutes: 80, minutes: 270, fare: 200, fee: 0, closed: [], note: "Stepped lanes of teahouses in a gold-mining town; go on a weekday." }
  - { name: Shifen and Pingxi, wiki: Shifen Waterfall, at: [25.049, 121.7875], mode: rail, travelMinutes: 90, minutes: 270, fare: 200, fee: 0, closed: [], note: "A broad waterfall and villages on a coal railway; check that the line is running." }
  - { name: Yehliu Geopark, wiki: Yehliu, at: [25.206, 121.6905], mode: bus, travelMinutes: 85, minutes: 150, fare: 200, fee: 120, closed: [], note: "Mushroom-shaped rocks on a sandstone cape." }
  - { name: Wulai, wiki: Wulai District, at: [24.864, 121.551], mode: bus, travelMinutes: 80, minutes: 270, fare: 90, fee: 0, closed: [], note: "An Atayal hot-spring town with a log railway to an 80 m waterfall." }
tips:
  - "An EasyCard pays for the metro, buses, local trains and convenience stores."
  - "Eating, drinking and chewing gum past the metro gates bring a fine."
  - "Tap your card both on and off buses, and wave to make them stop."
  - "The purple express on the Airport MRT reaches Taipei Main Station in under 40 minutes."
  - "Night market stalls mostly take cash, so carry coins and 100-dollar notes."
  - "In small restaurants, tick dishes on the paper menu and take it to the counter."
  - "Enter a temple by the right-hand door and leave by the left, stepping over the threshold."
  - "Public hot springs either require swimwear or forbid it, so check before you go."
  - "Typhoons from July to September can close sights and trains for a day."
  - "Bringing in pork products or e-cigarettes carries heavy fines."
