scientific: Ovis aries
temperatureC: [38.9, 40.0]
weaningDays: [60, 90]
pubertyMonths: [6, 9]
diseases: [gut-worms, foot-rot, flystrike, enterotoxaemia, liver-fluke, peste-des-petits-ruminants]
text:
  en:
    name: Sheep
    synonyms: [Ewe, Ram, Tup, Lamb]
    care: Shear wool breeds before the heat and keep their tail ends clean. Feel along the back for condition, since a fleece hides thinness.
    housing: A windbreak, shade and dog-proof fencing serve for most of the year. At lambing, have clean, strawed pens ready for each family.
    feeding: Grass and hay suffice until late pregnancy; avoid cattle minerals, whose copper poisons sheep. Keep them from yew, rhododendron, oleander, ragwort and St John’s wort.
    breeding: Most ewes take the ram in autumn, and good grazing beforehand brings more twins. See that each lamb is licked dry and suckles promptly.
    vaccination: Ewes given a clostridial booster before lambing protect their lambs through colostrum. Bluetongue, pox and abortion vaccines differ between countries; your vet can say which apply.
  es:
    name: Oveja
    synonyms: [Ovino, Borrego, Carnero, Cordero]
    care: Esquila las razas de lana antes del calor y mantén limpia la zona de la cola. Palpa el lomo, porque el vellón oculta la delgadez.
    housing: Casi todo el año bastan un cortavientos, sombra y una cerca a prueba de perros. Para la paridera, prepara corrales individuales con paja limpia.
    feeding: Pasto y heno bastan hasta el final de la preñez; evita los minerales de vacuno, cuyo cobre las intoxica. Aléjalas de tejo, rododendro, adelfa, senecio e hipérico.
    breeding: La mayoría acepta al carnero en otoño, y un buen pasto previo da más mellizos. Comprueba que cada cordero quede seco y mame pronto.
    vaccination: El refuerzo contra clostridios antes del parto protege al cordero por el calostro. Las vacunas de lengua azul, viruela y abortos varían entre países; tu veterinario dirá cuáles tocan.
  fr:
    name: Mouton
    synonyms: [Brebis, Bélier, Agneau, Ovin]
    care: Tondez les races à laine avant les fortes chaleurs de l’été et gardez l’arrière-train propre. Palpez le dos, car la toison cache la maigreur.
    housing: Un brise-vent, de l’ombre et une clôture à l’épreuve des chiens suffisent presque toute l’année. Pour l’agnelage, préparez des cases individuelles bien paillées.
    feeding: Herbe et foin suffisent jusqu’en fin de gestation ; évitez les minéraux pour bovins, dont le cuivre les empoisonne. Écartez if, rhododendron, laurier-rose, séneçon et millepertuis.
    breeding: La lutte a surtout lieu en automne, et une bonne pâture juste avant donne plus de jumeaux. Vérifiez que chaque agneau est léché et tète vite.
    vaccination: Un rappel contre les clostridies avant l’agnelage protège les agneaux par le colostrum. Les vaccins contre fièvre catarrhale, clavelée et avortements diffèrent selon les pays ; votre vétérinaire dira lesquels faire.
  de:
    name: Schaf
    synonyms: [Mutterschaf, Widder, Schafbock, Lamm]
    care: Wollrassen vor der Hitze scheren und das Hinterteil sauber halten. Den Rücken abtasten, denn das Vlies verbirgt Magerkeit.
    housing: Windschutz, Schatten und ein hundesicherer Zaun genügen fast ganzjährig. Zur Lammzeit saubere, eingestreute Einzelbuchten bereithalten.
    feeding: Gras und Heu reichen bis zur Hochträchtigkeit; kein Rindermineral geben, dessen Kupfer Schafe vergiftet. Von Eibe, Rhododendron, Oleander, Kreuzkraut und Johanniskraut fernhalten.
    breeding: Die meisten Rassen werden im Herbst gedeckt, und gute Weide davor bringt mehr Zwillinge. Jedes Lamm soll trockengeleckt werden und bald saugen.
    vaccination: Eine Clostridien-Auffrischung vor dem Ablammen schützt die Lämmer über die Biestmilch. Impfungen gegen Blauzunge oder Verlammen sind von Land zu Land anders geregelt; der Tierarzt berät dazu.
  pt:
    name: Ovelha
    synonyms: [Ovino, Carneiro, Cordeiro, Borrego]
    care: Tosquie as raças lanadas antes do calor e mantenha o traseiro limpo. Apalpe o lombo, pois a lã esconde a magreza.
    housing: Quebra-vento, sombra e cerca à prova de cães bastam quase o ano todo. Na parição, tenha baias individuais com palha limpa.
    feeding: Pasto e feno bastam até o fim da gestação; evite sal de bovinos, cujo cobre as intoxica. Afaste-as de teixo, azaleia, espirradeira, mio-mio e hipericão.
    breeding: A maioria aceita o carneiro no outono, e bom pasto antes disso rende mais gêmeos. Confira se cada cordeiro foi lambido e mamou logo.
    vaccination: O reforço contra clostridioses antes do parto protege os cordeiros pelo colostro. Vacinas de língua azul e abortos diferem entre países; o veterinário dirá quais se aplicam.
  it:
    name: Pecora
    synonyms: [Ovino, Ariete, Montone, Agnello]
    care: Tosa le razze da lana prima del caldo e tieni pulito il posteriore. Tasta il dorso, perché il vello nasconde la magrezza.
    housing: Frangivento, ombra e un recinto a prova di cane bastano quasi tutto l’anno. Per i parti prepara box singoli con paglia pulita.
    feeding: Erba e fieno bastano fino a gravidanza avanzata; evita i sali per bovini, il cui rame le avvelena. Tienile lontane da tasso, rododendro, oleandro, ferula e iperico.
    breeding: Molte razze accettano l’ariete in autunno, e un buon pascolo prima della monta dà più gemelli. Verifica che ogni agnello sia leccato e poppi presto.
    vaccination: Il richiamo contro i clostridi prima del parto protegge gli agnelli tramite il colostro. I vaccini per lingua blu e aborti variano tra i paesi; il veterinario dirà quali servono.
  tr:
    name: Koyun
    synonyms: [Koç, Kuzu, Toklu, Şişek]
    care: Yapağılı ırkları sıcaklar basmadan kırkın ve kuyruk altını temiz tutun. Yapağı zayıflığı gizlediği için sırtı elle yoklayın.
    housing: Yılın çoğunda rüzgâr siperi, gölge ve köpek geçirmez çit yeter. Kuzulama için temiz altlıklı tekli bölmeler hazırlayın.
    feeding: Gebeliğin son dönemine girene dek mera ve kuru ot yeter; sığır mineralindeki bakır koyunu zehirler. Porsuk, ormangülü, zakkum, kanarya otu ve sarı kantarondan uzak tutun.
    breeding: Koç katımı çoğunlukla sonbahardadır; öncesinde iyi otlatmak ikizliği artırır. Her kuzunun yalanıp kuruduğunu ve hemen emdiğini görün.
    vaccination: Doğumdan önce yenilenen klostridyum aşısı kuzuyu ağız sütüyle korur. Mavi dil, çiçek ve yavru atma aşıları ülkeden ülkeye farklıdır; hangisinin gerektiğini veteriner söyler.
  ar:
    name: الأغنام
    synonyms: [ضأن, خروف, نعجة, كبش, حولي, طلي]
    care: جزّ سلالات الصوف قبل الحر وأبقِ مؤخراتها نظيفة. تحسّس الظهر بيدك لأن الصوف يخفي الهزال.
    housing: يكفيها معظم السنة مصدّ للرياح وظل وسياج يمنع الكلاب. جهّز للولادة حجرات فردية مفروشة بقش نظيف.
    feeding: يكفي المرعى والدريس حتى أواخر الحمل، وتجنّب أملاح الأبقار فنحاسها يسمّم الغنم. أبعدها عن الطقسوس والدفلى والكلخ وزهرة الشيخ والعرن.
    breeding: تقبل أغلب النعاج الكبش في الخريف، والمرعى الجيد قبله يزيد التوائم. تأكد أن كل حمل لعقته أمه ورضع سريعًا.
    vaccination: تحصين النعاج ضد المطثيات قبل الولادة يحمي الحملان عبر اللبأ. لقاحات اللسان الأزرق والجدري والإجهاض تتباين بين الدول، والبيطري يحدد ما يلزمك.
