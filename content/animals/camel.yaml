scientific: Camelus dromedarius
temperatureC: [34.5, 40.5]
weaningDays: [240, 540]
pubertyMonths: [36, 48]
diseases: [surra, camelpox, mange, brucellosis, mastitis]
text:
  en:
    name: Camel
    synonyms: [Dromedary, Arabian camel]
    care: The hump shows its reserves; check foot pads and look for ticks too. Take temperature at dawn, as a thirsty camel’s rises by day.
    housing: A roomy sandy yard with shade and a rain shelter is ideal. Mud and slick concrete cause dangerous falls.
    feeding: Camels thrive on thorny browse and coarse hay, and need far more salt than cattle. Oleander, Sodom apple, lantana and castor poison them.
    breeding: Females ovulate after mating in the cool season and calve about every second year. A rutting bull is dangerous and needs his own pen.
    vaccination: Camelpox, clostridial and rabies vaccines are used in some herds. Few are registered for camels and countries differ, so take a vet’s guidance.
  es:
    name: Camello
    synonyms: [Dromedario, Camella]
    care: La joroba muestra sus reservas; revisa también las almohadillas y busca garrapatas. Toma la temperatura al alba, pues con sed le sube durante el día.
    housing: Lo ideal es un corral amplio de arena, con sombra y techo para la lluvia. El barro y el cemento liso causan caídas peligrosas.
    feeding: Le van bien los arbustos espinosos y el heno basto, y necesita mucha más sal que una vaca. Lo envenenan adelfa, manzano de Sodoma, lantana y ricino.
    breeding: La hembra ovula tras la monta, en la época fresca, y pare cada dos años. El macho en celo es peligroso y necesita corral propio.
    vaccination: Algunos rebaños se vacunan de viruela del camello, clostridios y rabia. Hay pocas vacunas registradas y cada país difiere; déjate guiar por un veterinario.
  fr:
    name: Dromadaire
    synonyms: [Chameau, Chamelle, Chamelon]
    care: La bosse indique ses réserves ; inspectez aussi les soles et cherchez les tiques. Prenez la température à l’aube, car elle monte le jour chez l’animal assoiffé.
    housing: L’idéal est un grand enclos sableux, ombragé, avec un abri contre la pluie. Boue et béton lisse provoquent des chutes graves.
    feeding: Il prospère sur les épineux et le foin grossier, et réclame bien plus de sel qu’un bovin. Laurier-rose, pommier de Sodome, lantana et ricin l’empoisonnent.
    breeding: La chamelle ovule après la saillie, en saison fraîche, et met bas environ un an sur deux. Le mâle en rut est dangereux et doit avoir son enclos.
    vaccination: Certains troupeaux sont vaccinés contre variole cameline, clostridies et rage. Peu de vaccins sont homologués et les pays diffèrent ; laissez-vous guider par un vétérinaire.
  de:
    name: Kamel
    synonyms: [Dromedar, Einhöckriges Kamel]
    care: Der Höcker zeigt die Reserven; auch Sohlenpolster prüfen und nach Zecken suchen. Frühmorgens Fieber messen, denn bei Durst steigt die Temperatur tagsüber.
    housing: Ideal ist ein weiter Sandauslauf mit Schatten und Regenschutz. Matsch und glatter Beton führen zu gefährlichen Stürzen.
    feeding: Kamele gedeihen mit Dornsträuchern und grobem Heu und brauchen weit mehr Salz als Rinder. Oleander, Oscher, Wandelröschen und Rizinus vergiften sie.
    breeding: Stuten ovulieren nach der Paarung in der kühlen Jahreszeit und fohlen etwa jedes zweite Jahr. Ein brünstiger Hengst ist gefährlich und braucht ein eigenes Gehege.
    vaccination: Manche Herden werden gegen Kamelpocken, Clostridien und Tollwut geimpft. Zugelassen ist wenig und je nach Land anderes; vom Tierarzt beraten lassen.
  pt:
    name: Camelo
    synonyms: [Dromedário, Camela]
    care: A corcova mostra as reservas; examine também as solas e procure carrapatos. Meça a temperatura ao amanhecer, pois com sede ela sobe durante o dia.
    housing: O ideal é um curral amplo de areia, com sombra e cobertura para a chuva. Lama e cimento liso causam quedas perigosas.
    feeding: Vive bem de arbustos espinhosos e feno grosseiro, e precisa de muito mais sal que o gado. Espirradeira, flor-de-seda, lantana e mamona o envenenam.
    breeding: A fêmea ovula após a monta, na estação fresca, e pare a cada dois anos. O macho na época de monta é perigoso e precisa de curral próprio.
    vaccination: Alguns rebanhos recebem vacinas de varíola dos camelos, clostrídios e raiva. Poucas são registradas e os países diferem; oriente-se com um veterinário.
  it:
    name: Cammello
    synonyms: [Dromedario, Cammella]
    care: La gobba mostra le riserve; controlla anche i cuscinetti e cerca le zecche. Misura la temperatura all’alba, perché con la sete sale durante il giorno.
    housing: L’ideale è un ampio recinto sabbioso con ombra e riparo dalla pioggia. Fango e cemento liscio causano cadute pericolose.
    feeding: Prospera con arbusti spinosi e fieno grossolano, e vuole molto più sale di un bovino. Lo avvelenano oleandro, melo di Sodoma, lantana e ricino.
    breeding: La femmina ovula dopo la monta, nella stagione fresca, e partorisce circa ogni due anni. Il maschio in amore è pericoloso e va tenuto da solo.
    vaccination: Alcune mandrie si vaccinano per vaiolo del cammello, clostridi e rabbia. I vaccini registrati sono pochi e diversi secondo il paese; fatti guidare da un veterinario.
  tr:
    name: Deve
    synonyms: [Hecin, Tek hörgüçlü deve, Köşek]
    care: Hörgüç besi durumunu gösterir; tabanlara ve kenelere de bakın. Susuz devenin ısısı gündüz yükseldiği için ateşini şafakta ölçün.
    housing: Gölgeli, yağmur siperli, geniş ve kumlu bir avlu idealdir. Çamur ve kaygan beton tehlikeli düşmelere yol açar.
    feeding: Deve dikenli çalı ve kaba otla iyi beslenir, sığırdan çok daha fazla tuz ister. Zakkum, Sodom elması, ağaç minesi ve hint yağı bitkisi onu zehirler.
    breeding: Ovulasyonu serin mevsimdeki çiftleşme başlatır; dişi yaklaşık iki yılda bir doğurur. Kızgın erkek tehlikelidir, ayrı bölme ister.
    vaccination: Bazı sürülerde deve çiçeği, klostridyum ve kuduz aşıları kullanılır. Ruhsatlı aşı azdır ve ülkeye göre değişir; veterinerin yönlendirmesini alın.
  ar:
    name: الإبل
    synonyms: [جمل, ناقة, بعير, حوار, هجن]
    care: السنام مرآة مخزونها، وافحص الأخفاف وابحث عن القراد أيضًا. قِس الحرارة فجرًا لأنها ترتفع نهارًا عند البعير العطشان.
    housing: الأمثل حوش رملي واسع فيه ظل وسقف يقي المطر. الوحل والإسمنت الأملس يسببان سقطات خطرة.
    feeding: تجود الإبل على الشجيرات الشوكية والدريس الخشن، وتحتاج ملحًا أكثر بكثير من البقر. تسمّمها الدفلى والعشار واللانتانا والخروع.
    breeding: تحدث الإباضة بعد الضراب في الموسم البارد، وتلد الناقة كل سنتين تقريبًا. الفحل الهائج خطر ويحتاج حظيرة وحده.
    vaccination: تُحصَّن بعض القطعان ضد جدري الإبل والمطثيات والسعار. اللقاحات المسجلة للإبل قليلة وتختلف باختلاف الدول، فاسترشد بطبيب بيطري.
