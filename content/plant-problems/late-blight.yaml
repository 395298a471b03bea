kind: disease
text:
  en:
    name: Late blight
    signs: In mild wet weather, brown patches edged with white fuzz race through potato and tomato leaves, then rot tubers and fruit.
    remedy: Grow resistant varieties, roof tomatoes and earth up potatoes. Once it strikes, remove the potato tops and lift two weeks later.
  es:
    name: Tizón tardío
    signs: Con tiempo templado y húmedo, manchas pardas de borde blanquecino arrasan las hojas de patata y tomate y pudren tubérculos y frutos.
    remedy: Usa variedades resistentes, techa los tomates y aporca las patatas. Si aparece, retira las matas de patata y cosecha dos semanas después.
  fr:
    name: Mildiou de la pomme de terre et de la tomate
    signs: Par temps doux et humide, des taches brunes bordées de duvet blanc envahissent les feuilles, puis pourrissent tubercules et fruits.
    remedy: Choisissez des variétés résistantes, abritez les tomates et buttez les pommes de terre. En cas d’attaque, ôtez les fanes et récoltez deux semaines après.
  de:
    name: Kraut- und Braunfäule
    signs: Bei mildem Regenwetter erfassen braune, weiß gesäumte Flecken rasch Kartoffel- und Tomatenlaub, dann faulen Knollen und Früchte.
    remedy: Widerstandsfähige Sorten wählen, Tomaten überdachen und Kartoffeln anhäufeln. Bei Befall das Kartoffelkraut entfernen und zwei Wochen später roden.
  pt:
    name: Requeima
    signs: Em tempo ameno e úmido, manchas pardas de borda esbranquiçada tomam as folhas de batata e tomate e apodrecem tubérculos e frutos.
    remedy: Use variedades resistentes, cubra os tomateiros e faça amontoa nas batatas. Se atacar, retire a rama da batata e colha duas semanas depois.
  it:
    name: Peronospora di patata e pomodoro
    signs: Con tempo mite e umido, macchie brune orlate di muffa bianca invadono le foglie, poi fanno marcire tuberi e frutti.
    remedy: Scegli varietà resistenti, copri i pomodori e rincalza le patate. Se colpisce, togli i fusti delle patate e raccogli dopo due settimane.
  tr:
    name: Patates ve domates mildiyösü
    signs: Ilık, yağışlı havada beyaz küf kenarlı kahverengi lekeler yaprakları hızla sarar, sonra yumru ve meyveyi çürütür.
    remedy: Dayanıklı çeşit seçin, domatesin üstünü örtün, patatesin boğazını doldurun. Hastalık girince patates saplarını kaldırıp iki hafta sonra sökün.
  ar:
    name: اللفحة المتأخرة
    signs: في الجو المعتدل الرطب تجتاح أوراق البطاطس والطماطم بقع بنية بحافة زغبية بيضاء، ثم تتعفن الدرنات والثمار.
    remedy: ازرع أصنافًا مقاومة واحمِ الطماطم من المطر وكوّم التراب حول البطاطس. عند الإصابة أزل العروش واقلع بعد أسبوعين.
